import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const settings: Record<string, Record<string, boolean | number | string>> = {
  // Or a damaged file would pass for plain text, and be shown as pages of garbage.
  'TypeDetection.Types/Types/generic_Text': { DetectService: '' },
  'Office.Common/Security/Scripting': {
    BlockUntrustedRefererLinks: true,
    DisableMacrosExecution: true,
    DisableActiveContent: true,
    MacroSecurityLevel: 3,
  },
  // "Never" has a different number in the two.
  'Office.Writer/Content/Update': { Link: 2 },
  'Office.Calc/Content/Update': { Link: 1 },
  'Office.Common/Misc': { UseLocking: false, UseOpenCL: false, FirstRun: false },
  'Office.Common/History': { PickListSize: 0 },
  'Office.Common/Undo': { Steps: 0 },
  'Office.Recovery/RecoveryInfo': { Enabled: false },
  'Office.Recovery/AutoSave': { Enabled: false },
  'Office.Linguistic/SpellChecking': { IsSpellAuto: false },
  'Office.Java/VirtualMachine': { Enable: false },
  'Setup/Office': { ooSetupInstCompleted: true },
};

/** A LibreOffice user profile that runs no macro and follows no link. */
export function writeProfile(folder: string): void {
  const items = Object.entries(settings).flatMap(([path, values]) =>
    Object.entries(values).map(
      ([name, value]) =>
        `<item oor:path="/org.openoffice.${path}"><prop oor:name="${name}" oor:op="fuse"><value>${value}</value></prop></item>`,
    ),
  );
  mkdirSync(join(folder, 'user'), { recursive: true });
  writeFileSync(
    join(folder, 'user', 'registrymodifications.xcu'),
    `<?xml version="1.0" encoding="UTF-8"?><oor:items xmlns:oor="http://openoffice.org/2001/registry">${items.join('')}</oor:items>`,
  );
}
