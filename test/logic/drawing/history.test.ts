import fc from 'fast-check';
import {createHistory, pushState, redo, undo} from '../../../src/drawing/history';

const operationArbitrary = fc.oneof(fc.integer(), fc.constantFrom('undo', 'redo'));

test('the history behaves like a list of states with a cursor', () => {
  fc.assert(
    fc.property(fc.array(operationArbitrary, {maxLength: 60}), operations => {
      let history = createHistory(0);
      let expectedStates = [0];
      let cursor = 0;
      for (const operation of operations) {
        if (operation === 'undo') {
          history = undo(history);
          cursor = Math.max(0, cursor - 1);
        } else if (operation === 'redo') {
          history = redo(history);
          cursor = Math.min(expectedStates.length - 1, cursor + 1);
        } else {
          history = pushState(history, operation);
          cursor += 1;
          expectedStates = [...expectedStates.slice(0, cursor), operation];
        }
        expect(history).toEqual({
          past: expectedStates.slice(0, cursor),
          present: expectedStates[cursor],
          future: expectedStates.slice(cursor + 1),
        });
      }
    }),
  );
});
