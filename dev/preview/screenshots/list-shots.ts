import { parseArgs } from 'node:util';

import type { ColorScheme } from '@kavua/common/design-tokens';
import { languages, type Language } from '@kavua/common/language';

import { scenesByFlow } from '../scenes';
import { defaultDevices, devices, type DeviceName } from './devices';
import type { Scene } from './scene';

export interface Shot {
  /** The file's path under the output directory, without its extension. */
  name: string;
  scene: Scene;
  device: DeviceName;
  language: Language;
  colorScheme: ColorScheme;
}

function parseList<Value extends string>(option: string, allValues: readonly Value[]): Value[] {
  if (option === 'all') return [...allValues];
  return option.split(',').map((text) => {
    const value = allValues.find((candidate) => candidate === text);
    if (!value) throw new Error(`unknown value "${text}": expected all, ${allValues.join(', ')}`);
    return value;
  });
}

/**
 * Lists the screenshots that the command line selects, as one batch per device, language and color
 * scheme. A filter is a prefix of a shot's name.
 */
export function listShotBatches(): Shot[][] {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: {
      device: { type: 'string' },
      language: { type: 'string' },
      scheme: { type: 'string' },
    },
  });
  const hasFilter = filters.length > 0;
  const deviceNames = parseList(
    values.device ?? (hasFilter ? 'phone' : 'all'),
    Object.keys(devices) as DeviceName[],
  );
  const colorSchemes = parseList(values.scheme ?? (hasFilter ? 'light' : 'all'), ['light', 'dark']);
  const variants = deviceNames.flatMap((device) =>
    parseList(values.language ?? 'all', languages).flatMap((language) =>
      colorSchemes.map((colorScheme) => ({ device, language, colorScheme })),
    ),
  );

  const namedScenes = Object.entries(scenesByFlow).flatMap(([flow, scenes]) =>
    scenes.map((scene) => ({ path: `${flow}/${scene.name}`, scene })),
  );

  return variants
    .map((variant) =>
      namedScenes
        .filter(({ scene }) => (scene.devices ?? defaultDevices).includes(variant.device))
        .map(({ path, scene }) => ({
          ...variant,
          scene,
          name: [path, ...Object.values(variant)].join('.'),
        }))
        .filter(({ name }) => !hasFilter || filters.some((filter) => name.startsWith(filter))),
    )
    .filter((batch) => batch.length > 0);
}
