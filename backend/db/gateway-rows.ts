export interface GatewayRow {
  id: string;
  orgId: string;
  name: string;
  nameKey: string;
  secretHash: string;
  sealedHostKey: string;
  lastSeenAt: number | null;
  createdAt: number;
}

/** One host that a connected gateway lists, and the node that holds its link. */
export interface GatewayRouteRow {
  gatewayId: string;
  linkId: string;
  /** As `host:port`. */
  target: string;
  nodeUrl: string;
  connectedAt: number;
  seenAt: number;
}
