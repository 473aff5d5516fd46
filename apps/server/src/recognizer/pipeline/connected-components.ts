import type { Box } from './boxes';

export interface Component extends Box {
  pixelCount: number;
}

/** Finds the 8-connected groups above `threshold` in `values`, a row-major image `width` wide. */
export function findConnectedComponents(
  values: Float32Array,
  width: number,
  threshold: number,
): Component[] {
  const unvisited = new Uint8Array(values.length);
  for (let index = 0; index < values.length; index++) {
    if ((values[index] ?? 0) > threshold) unvisited[index] = 1;
  }
  const components: Component[] = [];
  for (let index = 0; index < unvisited.length; index++) {
    if (unvisited[index]) components.push(floodFill(unvisited, width, index));
  }
  return components;
}

/** Measures the component at `startIndex` and clears its pixels in `unvisited`. */
function floodFill(unvisited: Uint8Array, width: number, startIndex: number): Component {
  const component = { left: Infinity, top: Infinity, right: 0, bottom: 0, pixelCount: 0 };
  const stack = [startIndex];
  unvisited[startIndex] = 0;

  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const column = index % width;
    const row = (index - column) / width;
    component.left = Math.min(component.left, column);
    component.top = Math.min(component.top, row);
    component.right = Math.max(component.right, column + 1);
    component.bottom = Math.max(component.bottom, row + 1);
    component.pixelCount++;

    for (let neighborRow = Math.max(0, row - 1); neighborRow <= row + 1; neighborRow++) {
      const firstIndex = neighborRow * width + Math.max(0, column - 1);
      const lastIndex = neighborRow * width + Math.min(width - 1, column + 1);
      for (let neighborIndex = firstIndex; neighborIndex <= lastIndex; neighborIndex++) {
        if (!unvisited[neighborIndex]) continue;
        unvisited[neighborIndex] = 0;
        stack.push(neighborIndex);
      }
    }
  }
  return component;
}
