import xcode from 'xcode';
import { resolvePath } from './projectFiles';

const removeQuotes = value => String(value).replace(/^"|"$/g, '');

const { objects: sections, rootObject } = xcode
  .project(resolvePath('ios/Sheaf.xcodeproj/project.pbxproj'))
  .parseSync().hash.project;

export const objectsById = Object.assign({}, ...Object.values(sections));
const project = objectsById[rootObject];
export const getObjects = references => references.map(({ value }) => objectsById[value]);

export const getTarget = (name: string) =>
  getObjects(project.targets).find(target => target.name === name);

/** Returns the paths of a build phase's files, relative to ios/, with each localized variant. */
export function getPhasePaths(targetName: string, phaseType: string) {
  const phase = getObjects(getTarget(targetName).buildPhases).find(({ isa }) => isa === phaseType);
  return getObjects(phase.files)
    .map(({ fileRef }) => objectsById[fileRef])
    .flatMap(file => (file.children ? getObjects(file.children) : [file]))
    .map(({ path }) => removeQuotes(path))
    .sort();
}

/** Replaces each `$(NAME)` in `text` with the target's build setting, or else the project's. */
export function expandSettings(text: string, targetName: string, configurationName = 'Release') {
  const [projectSettings, targetSettings] = [project, getTarget(targetName)].map(
    owner =>
      getObjects(objectsById[owner.buildConfigurationList].buildConfigurations).find(
        ({ name }) => name === configurationName,
      ).buildSettings,
  );
  return text.replace(/\$\((\w+)\)/g, (_, name) => {
    const value = removeQuotes(targetSettings[name] ?? projectSettings[name] ?? '');
    return expandSettings(value, targetName, configurationName);
  });
}
