import {useState} from 'react';
import {findShapeIndex} from '../../drawing/geometry';
import {createHistory, pushState, redo, undo, type History} from '../../drawing/history';
import {TEXT_SIZES, toPoint, type PaintContext, type PixelPoint} from '../../drawing/paintContext';
import {restyleShape} from '../../drawing/shapeStyle';
import type {Brush, GestureResult} from '../../drawing/touch';
import {useRuntime, useSetting} from '../../hooks/runtime';
import {settingsChanged} from '../../redux/settings';
import type {Shape} from '../../types/markup';

export interface MarkupEditor {
  shapes: Shape[];
  selectedShape: Shape | null;
  brush: Brush;
  canUndo: boolean;
  canRedo: boolean;
  undo(): void;
  redo(): void;
  /** A new colour or weight also applies to the selected shape. A new tool clears the selection. */
  updateBrush(change: Partial<Brush>): void;
  deleteSelectedShape(): void;
  editSelectedText(): Promise<void>;
  handleGesture(result: GestureResult): void;
}

/** `promptText` resolves to null when the user enters no text. */
export const useMarkupEditor = (
  context: PaintContext,
  initialShapes: Shape[],
  promptText: (initialText: string) => Promise<string | null>,
): MarkupEditor => {
  const {store} = useRuntime();
  const brush = useSetting('brush');
  const [history, setHistory] = useState(() => createHistory(initialShapes));
  const [selectedShape, setSelectedShape] = useState<Shape | null>(null);
  const shapes = history.present;

  const updateHistory = (
    update: (previous: History<Shape[]>) => History<Shape[]>,
    selection: Shape | null = null,
  ): void => {
    setHistory(update);
    setSelectedShape(selection);
  };

  const addShape = (shape: Shape): void =>
    updateHistory(
      previous => pushState(previous, [...previous.present, shape]),
      shape.kind === 'text' ? shape : null,
    );

  /** A null `replacement` deletes the selected shape. */
  const replaceSelectedShape = (replacement: Shape | null): void =>
    updateHistory(
      previous =>
        pushState(
          previous,
          previous.present.flatMap(shape => (shape === selectedShape ? replacement ?? [] : shape)),
        ),
      replacement,
    );

  const editSelectedText = async (): Promise<void> => {
    if (selectedShape?.kind !== 'text') {
      return;
    }
    const text = await promptText(selectedShape.text);
    if (text !== selectedShape.text) {
      replaceSelectedShape(text === null ? null : {...selectedShape, text});
    }
  };

  const addText = async (point: PixelPoint): Promise<void> => {
    const text = await promptText('');
    if (text !== null) {
      addShape({
        kind: 'text',
        text,
        color: brush.color,
        size: TEXT_SIZES[brush.weight],
        at: toPoint(point, context),
      });
    }
  };

  const handleTap = (point: PixelPoint, hitRadius: number): void => {
    const tappedShape = shapes[findShapeIndex(context, shapes, point, hitRadius) ?? -1] ?? null;
    // The text tool can place a label on or inside another kind of shape.
    if (brush.tool === 'text' && tappedShape?.kind !== 'text' && !selectedShape) {
      addText(point);
    } else if (tappedShape === selectedShape) {
      editSelectedText();
    } else {
      setSelectedShape(tappedShape);
    }
  };

  return {
    shapes,
    selectedShape,
    brush,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => updateHistory(undo),
    redo: () => updateHistory(redo),
    deleteSelectedShape: () => replaceSelectedShape(null),
    editSelectedText,
    updateBrush: change => {
      store.dispatch(settingsChanged({brush: {...brush, ...change}}));
      if (change.tool) {
        setSelectedShape(null);
      } else if (selectedShape) {
        replaceSelectedShape(restyleShape(selectedShape, change));
      }
    },
    handleGesture: result => {
      if (result.kind === 'tapped') {
        handleTap(result.at, result.hitRadius);
      } else if (result.kind === 'drawn') {
        addShape(result.shape);
      } else {
        replaceSelectedShape(result.shape);
      }
    },
  };
};
