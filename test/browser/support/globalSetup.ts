export { exportWebBuild as default } from '../../../dev/webBuild';
