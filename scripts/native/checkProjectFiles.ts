import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PBXFileReference, XcodeProject } from '@bacons/xcode';

import { version } from '../../app.json';
import { ALERT_SOUNDS, LANGUAGES } from '../../src/domain/preferences';
import {
  CUE_KINDS,
  getSoundName,
} from '../../src/services/device/native/soundName';
import { PROJECT_ROOT, runCommand } from '../runCommand';

const XML_DIRECTORIES = [
  'android/app/src',
  'ios/Wetside',
  'ios/Wetside.xcodeproj',
];
const XML_EXTENSION = /\.(xml|plist|entitlements|xcprivacy|xcscheme)$/;

function listFiles(directory: string): string[] {
  return readdirSync(path.join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: 'utf8',
  });
}

export async function checkXmlSyntax(): Promise<string> {
  const xmlPaths = XML_DIRECTORIES.flatMap(directory =>
    listFiles(directory)
      .filter(file => XML_EXTENSION.test(file))
      .map(file => path.join(directory, file)),
  );
  await runCommand('xmllint', ['--nonet', '--noout', ...xmlPaths]);
  return `${xmlPaths.length} files`;
}

export function checkSounds(): string {
  const expectedNames = ALERT_SOUNDS.flatMap(sound =>
    CUE_KINDS.map(kind => `${getSoundName(sound, kind)}.wav`),
  );
  assert.deepEqual(listFiles('src/assets/sounds').sort(), expectedNames.sort());
  return `${expectedNames.length} files`;
}

export function checkXcodeProject(): string {
  const project = XcodeProject.open(
    path.join(PROJECT_ROOT, 'ios/Wetside.xcodeproj/project.pbxproj'),
  );
  const target = project.rootObject.getMainAppTarget('ios');
  assert(target, 'The project has no app target.');

  const resourcePaths = target
    .getResourcesBuildPhase()
    .props.files.map(file => file.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => reference.getRealPath());
  const assetPaths = ['src/assets/fonts', 'src/assets/sounds'].flatMap(
    directory =>
      listFiles(directory).map(file =>
        path.join(PROJECT_ROOT, directory, file),
      ),
  );
  const translationPaths = LANGUAGES.map(language =>
    path.join(PROJECT_ROOT, `ios/Wetside/${language}.lproj/InfoPlist.strings`),
  );

  assert.deepEqual(
    [...resourcePaths, ...translationPaths].filter(file => !existsSync(file)),
    [],
    'These resources do not exist.',
  );
  assert.deepEqual(
    assetPaths.filter(file => !resourcePaths.includes(file)),
    [],
    'These assets are missing from Copy Bundle Resources.',
  );

  const infoPlist = readFileSync(
    path.join(PROJECT_ROOT, 'ios/Wetside/Info.plist'),
    'utf8',
  );
  assert(
    infoPlist.includes('$(PRODUCT_MODULE_NAME).SceneDelegate') &&
      target
        .getSourcesBuildPhase()
        .props.files.some(
          file =>
            file.props.fileRef?.props.path === 'Wetside/SceneDelegate.swift',
        ),
    'SceneDelegate must be compiled and named in Info.plist: iOS 27 requires it.',
  );
  for (const font of listFiles('src/assets/fonts').filter(file =>
    file.endsWith('.ttf'),
  )) {
    assert(
      infoPlist.includes(`<string>${font}</string>`),
      `UIAppFonts does not list ${font}.`,
    );
  }
  for (const { props } of target.props.buildConfigurationList.props
    .buildConfigurations) {
    assert.equal(
      props.buildSettings.MARKETING_VERSION,
      version,
      `MARKETING_VERSION of ${props.name} differs from app.json.`,
    );
  }
  return `${resourcePaths.length} resources`;
}
