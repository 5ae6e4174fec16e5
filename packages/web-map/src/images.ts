import type { MapImage } from '@conference/domain/venue/pins';

export function rasterise({ width, height, paths }: MapImage, pixelRatio: number): ImageData {
  const canvas = new OffscreenCanvas(width * pixelRatio, height * pixelRatio);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('This browser cannot draw map pins');
  context.lineCap = 'round';
  context.lineJoin = 'round';
  for (const { d, fill, stroke, strokeWidth, x, y, scale } of paths) {
    const path = new Path2D(d);
    context.setTransform(scale * pixelRatio, 0, 0, scale * pixelRatio, x * pixelRatio, y * pixelRatio);
    context.fillStyle = fill ?? 'transparent';
    context.strokeStyle = stroke ?? 'transparent';
    context.lineWidth = strokeWidth;
    context.fill(path);
    context.stroke(path);
  }
  return context.getImageData(0, 0, canvas.width, canvas.height);
}
