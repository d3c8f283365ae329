export { TriageScreen as default } from '../../features/first-aid/triage/triage-screen';
