// Expo compiles only this file, so importing another TypeScript file needs the hook.
import 'tsx/cjs';

export { default } from '../app/app.config';
