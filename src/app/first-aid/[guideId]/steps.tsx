export { StepModeScreen as default } from '../../../features/first-aid/step-mode/step-mode-screen';
