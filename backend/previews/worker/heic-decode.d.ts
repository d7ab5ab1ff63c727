declare module 'heic-decode' {
  interface Size {
    width: number;
    height: number;
  }
  type Images = (Size & { decode(): Promise<Size & { data: Uint8ClampedArray }> })[];
  const decode: { all(file: { buffer: Uint8Array }): Promise<Images & { dispose(): void }> };
  export default decode;
}
