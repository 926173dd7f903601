import {createRecording} from '../src/domain/recorderFiles/recording';
import {buildImportChange} from '../src/domain/takeImport/changes';
import {buildImportReview} from '../src/domain/takeImport/review';
import takesReducer, {changeTakes} from '../src/stores/slices/takes';
import {buildDay} from './builders';

/** By default, the recording of `buildTake()`. */
export function buildRecording(fields) {
  return createRecording({
    fileName: 'T001.WAV',
    scene: '12A',
    take: 1,
    startTc: '10:00:00:00',
    frameRate: '25',
    ...fields,
  });
}

/**
 * Reviews and applies an import without a store. `getChoices(items)` stands for the user.
 * Returns the review's `items`, the `change`, and the resulting `takes` and `cast`.
 */
export function runImport(
  recordings,
  {takes = [], cast = [], day = buildDay(), getChoices = () => ({})} = {},
) {
  const castById = Object.fromEntries(cast.map(member => [member.id, member]));
  const items = buildImportReview({recordings, day, takes, castById});
  const choices = getChoices(items);
  const change = buildImportChange({items, choices, day, takes, cast});
  return {
    items,
    change,
    takes: takesReducer({[day.id]: takes}, changeTakes(change))[day.id],
    cast: [...cast, ...change.addedCast],
  };
}
