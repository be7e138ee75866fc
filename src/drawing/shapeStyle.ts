import type {Shape} from '../types/markup';
import {TEXT_SIZES} from './paintContext';
import type {Brush} from './touch';

/** Applies the given brush properties to `shape`. For a text shape, `weight` sets the font size. */
export const restyleShape = (shape: Shape, {color = shape.color, weight}: Partial<Brush>): Shape =>
  shape.kind === 'text'
    ? {...shape, color, size: weight ? TEXT_SIZES[weight] : shape.size}
    : {...shape, color, weight: weight ?? shape.weight};
