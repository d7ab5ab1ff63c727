import type { PixelSize } from '../../platform/image-types';

/** Measured from the centre of the stage. */
export interface Point {
  x: number;
  y: number;
}

/** Where the picture's centre is, and how many times its fitted size it is drawn. */
export interface Zoom extends Point {
  scale: number;
}

export interface Fit {
  stage: PixelSize;
  /** The picture at scale 1. */
  shown: PixelSize;
  maxScale: number;
}

export const centre: Point = { x: 0, y: 0 };
export const unzoomed: Zoom = { ...centre, scale: 1 };

/** The whole picture, enlarged only if it is a drawing, which stays sharp. */
export function fitInto(stage: PixelSize, picture: PixelSize, drawing: boolean): Fit {
  const filling = Math.min(stage.width / picture.width, stage.height / picture.height);
  const ratio = drawing ? filling : Math.min(1, filling);
  return {
    stage,
    shown: { width: picture.width * ratio, height: picture.height * ratio },
    maxScale: Math.max(8, 2 / ratio),
  };
}

const within = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));

/** Leaves no gap beside a picture that is larger than the stage, and centres a smaller one. */
export function confined({ x, y, scale }: Zoom, { stage, shown }: Fit): Zoom {
  const slackX = Math.max(0, (shown.width * scale - stage.width) / 2);
  const slackY = Math.max(0, (shown.height * scale - stage.height) / 2);
  return { scale, x: within(x, -slackX, slackX), y: within(y, -slackY, slackY) };
}

/** Keeps what is under `focus` in its place. */
export function zoomedBy(zoom: Zoom, factor: number, focus: Point, fit: Fit): Zoom {
  const scale = within(zoom.scale * factor, 1, fit.maxScale);
  const growth = scale / zoom.scale;
  const x = focus.x + (zoom.x - focus.x) * growth;
  const y = focus.y + (zoom.y - focus.y) * growth;
  return confined({ scale, x, y }, fit);
}

export function movedBy(zoom: Zoom, { x, y }: Point, fit: Fit): Zoom {
  return confined({ scale: zoom.scale, x: zoom.x + x, y: zoom.y + y }, fit);
}

/** Back to the whole picture, or in far enough to fill the stage, as a long receipt needs. */
export function toggled(zoom: Zoom, focus: Point, fit: Fit): Zoom {
  if (zoom.scale > 1) return unzoomed;
  const { stage, shown } = fit;
  const covering = Math.max(stage.width / shown.width, stage.height / shown.height);
  return zoomedBy(zoom, Math.max(2.5, covering), focus, fit);
}
