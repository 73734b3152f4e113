// Where the sides of two overlaid squares cross.
const NOTCH = Math.SQRT1_2 / Math.cos(Math.PI / 8);

/** SVG path data for an eight-point star. */
export function starPath(centerX: number, centerY: number, radius: number): string {
  const corners = Array.from({ length: 16 }, (_, index) => {
    const reach = index % 2 ? radius * NOTCH : radius;
    const angle = (index * Math.PI) / 8;
    return [centerX + reach * Math.cos(angle), centerY + reach * Math.sin(angle)]
      .map((value) => value.toFixed(1))
      .join(' ');
  });
  return `M${corners.join('L')}Z`;
}
