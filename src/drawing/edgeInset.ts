import {Platform} from 'react-native';

/** The side margin of a canvas. Android takes a stroke that starts nearer the edge for Back. */
export const CANVAS_EDGE_INSET = Platform.OS === 'android' ? 30 : 8;
