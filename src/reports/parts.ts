import type {PixelSize} from '../types/photo';
import {splitIntoChunks, isPresent} from '../utils/collections';
import type {Cell, ImageItem, Item, Row, TextStyleName} from './model';

/** Absent parts are simply left out. */
export type Stack = (Item | null | false | undefined)[];

export const text = (
  value: string | null | false | undefined,
  style: TextStyleName = 'body',
): Item | null => (value ? {kind: 'text', text: value, style} : null);

export const gap = (height: number): Item => ({kind: 'gap', height});

/** As large as fits the room, undistorted. */
export const image = (path: string, picture: PixelSize, room: PixelSize): ImageItem => {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  const height = Math.max(1, Math.round(picture.height * scale));
  return {
    kind: 'image',
    path,
    width: Math.max(1, Math.round(picture.width * scale)),
    height,
    pictureHeight: height,
  };
};

export const cell = (share: number, stack: Stack, align?: 'right'): Cell => ({
  share,
  align,
  items: stack.filter(isPresent),
});

export const paragraph = (stack: Stack, above: number = 6): Row => ({
  cells: [cell(1, stack)],
  above,
  below: 0,
});

/** A heading over its rows, or nothing when there are none. */
export const section = (title: string, rows: readonly Row[]): Row[] =>
  rows.length === 0
    ? []
    : [
        {...paragraph([text(title, 'heading')], 14), below: 1, rule: 'accent', keepWithNext: true},
        ...rows,
      ];

export const grid = (columns: number, stacks: readonly Stack[], above: number): Row[] =>
  splitIntoChunks(stacks, columns).map(chunk => ({
    cells: chunk.map(stack => cell(1 / columns, stack)),
    above,
    below: 0,
  }));

export interface Column {
  title: string;
  share: number;
  align?: 'right';
}

export const table = (columns: readonly Column[], rows: readonly Stack[][]): Row[] => {
  const rowOf = (stacks: readonly Stack[]): Row => ({
    cells: columns.map(({share, align}, index) => cell(share, stacks[index] ?? [], align)),
    above: 3,
    below: 3,
    rule: 'rule',
  });
  const head = {...rowOf(columns.map(column => [text(column.title, 'label')])), keepWithNext: true};
  return rows.length === 0 ? [] : [head, ...rows.map(stacks => ({...rowOf(stacks), head}))];
};
