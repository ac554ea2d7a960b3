// A phone has every word from the start. The web twin lists those that load before sign-in.
export { wording as signInWording } from './index';
