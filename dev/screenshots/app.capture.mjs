import { declareSceneTests } from '../../e2e/support/scenes/index.mjs';
import { captureScene, combineWithColorSchemes } from './captureScene.mjs';

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

const APPEARANCES = [
  ...combineWithColorSchemes([PHONE, SMALL_PHONE, TABLET]),
  // Twice a phone's height, to show the content that large text moves below the fold.
  { ...PHONE, height: 2 * PHONE.height, colorScheme: 'dark', fontScale: 2 },
  { ...SMALL_PHONE, colorScheme: 'light', fontScale: 2 },
];

declareSceneTests((page, sceneName) => captureScene(page, `app/${sceneName}`, APPEARANCES));
