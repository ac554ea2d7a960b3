import { appLink } from './appLink';
import { auth, authErrorTexts } from './auth';
import { common } from './common';
import { coreErrorTexts, fault } from './errors';

/** What the screens before sign-in may say. The other words load with the screens behind it. */
export const signInWording = {
  common,
  auth,
  appLink,
  fault,
  error: { ...coreErrorTexts, ...authErrorTexts },
};
