// Checks what can be checked of the phone builds without the platforms' SDKs.
import { checkBundle } from './native/checkBundle';
import { checkAutolinking, checkCodegen } from './native/checkLinking';
import {
  checkSounds,
  checkXcodeProject,
  checkXmlSyntax,
} from './native/checkProjectFiles';

/** Each check returns a one-line summary, or throws. */
const CHECKS: Record<string, () => string | Promise<string>> = {
  'XML syntax': checkXmlSyntax,
  Sounds: checkSounds,
  'Xcode project': checkXcodeProject,
  Autolinking: checkAutolinking,
  Codegen: checkCodegen,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

async function runChecks() {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      console.log(`PASS ${name}: ${await runCheck()}`);
    } catch (error) {
      console.error(`FAIL ${name}:`, error);
      process.exitCode = 1;
    }
  }
}

runChecks();
