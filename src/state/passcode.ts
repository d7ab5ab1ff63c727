import { passcodeRule } from '../container/passcode-rule';
import { platform } from '../platform';

export { autoLockChoices } from '../container/passcode-rule';

export const passcodeDemands = passcodeRule(platform.name);
