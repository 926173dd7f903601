import {padNumber} from './formats';

// A label is `{scene, slate, take}`. A set-up is its scene and slate.

// I and O are skipped: on a slate they read as 1 and 0.
const SLATE_LETTERS = [...'ABCDEFGHJKLMNPQRSTUVWXYZ'];

const normalizeName = name => name.trim().toUpperCase();
const isNumericSlate = slate => /\d$/.test(slate.trim());

/** `009` → `010`, `99` → `100`. */
export function incrementDigits(digits) {
  return padNumber(BigInt(digits) + 1n, digits.length);
}

function incrementLetters(letters) {
  if (letters === '') {
    return 'A';
  }
  const prefix = letters.slice(0, -1);
  const nextLetter = SLATE_LETTERS.find(letter => letter > letters.at(-1));
  return nextLetter ? prefix + nextLetter : `${incrementLetters(prefix)}A`;
}

export function getNextSlate(slate) {
  const name = normalizeName(slate);
  return isNumericSlate(name)
    ? name.replace(/\d+$/, incrementDigits)
    : name.replace(/[A-Z]*$/, incrementLetters);
}

/** `12` and `12A` → `13`, `A101` → `A102`. Returns an empty string for a scene without a number. */
export function getNextScene(scene) {
  const match = /^(.*?)(\d+)\D*$/.exec(scene.trim());
  return match ? match[1] + incrementDigits(match[2]) : '';
}

function getSetupKey({scene, slate}) {
  return `${normalizeName(scene)}\n${normalizeName(slate)}`;
}

export function getTakesOfSetup(takes, setup) {
  const setupKey = getSetupKey(setup);
  return takes.filter(take => getSetupKey(take) === setupKey);
}

/** Returns the label of the next take of `setup`: its highest number in `takes`, plus one. */
export function getNextLabel(takes, {scene, slate}) {
  const takeNumbers = getTakesOfSetup(takes, {scene, slate}).map(
    ({take}) => take,
  );
  return {scene, slate, take: Math.max(0, ...takeNumbers) + 1};
}

/** A wild track can have any scene and slate, such as WT, so the count continues from the take before it. */
export function findLastSyncTake(takes) {
  return takes.findLast(take => !take.wild) ?? takes.at(-1);
}

/** Returns the first scene after the newest take's that has no takes. */
export function getNextUnusedScene(takes) {
  const usedScenes = new Set(listScenes(takes));
  let nextScene = getNextScene(findLastSyncTake(takes).scene);
  while (usedScenes.has(nextScene)) {
    nextScene = getNextScene(nextScene);
  }
  return nextScene;
}

/** Returns the first slate after the newest take's that has no takes, so that it starts at take 1. */
export function getNextUnusedSlate(takes) {
  const {scene, slate} = findLastSyncTake(takes);
  // Numeric slates count through the day; lettered slates count within a scene.
  const usedSlates = new Set(
    takes
      .filter(
        take =>
          isNumericSlate(slate) ||
          normalizeName(take.scene) === normalizeName(scene),
      )
      .map(take => normalizeName(take.slate)),
  );
  let nextSlate = getNextSlate(slate);
  while (usedSlates.has(nextSlate)) {
    nextSlate = getNextSlate(nextSlate);
  }
  return nextSlate;
}

/** A numeric slate keeps counting. A lettered one restarts as the newest scene began: empty or at A. */
export function getFirstSlateOfNextScene(takes) {
  const {scene, slate} = findLastSyncTake(takes);
  if (isNumericSlate(slate)) {
    return getNextUnusedSlate(takes);
  }
  return getTakesOfSetup(takes, {scene, slate: ''}).length > 0 ? '' : 'A';
}

/** Returns the distinct scenes of `takes` in logging order. */
export function listScenes(takes) {
  return [...new Set(takes.map(take => take.scene.trim()))].filter(Boolean);
}

/** Returns the set of the ids of all takes that share their label with another. */
export function findDuplicateTakeIds(takes) {
  const firstIdByLabel = new Map();
  const duplicateIds = new Set();
  for (const take of takes) {
    const labelKey = `${getSetupKey(take)}\n${take.take}`;
    if (firstIdByLabel.has(labelKey)) {
      duplicateIds.add(firstIdByLabel.get(labelKey)).add(take.id);
    } else {
      firstIdByLabel.set(labelKey, take.id);
    }
  }
  return duplicateIds;
}
