import { expect, type Page } from '@playwright/test';
import type { FakeProvider } from '../../fakeProvider/FakeProvider';
import type { AppDriver } from './AppDriver';
import { getButton } from './getButton';
import { getRow, pickLayoutFile } from './library';

const FOLDERS = [
  { name: 'Thesis', tint: 'green' },
  { name: 'Literature review', parentId: 'Thesis' },
  { name: 'Fieldwork', parentId: 'Thesis', pinned: true },
  { name: 'Interviews', parentId: 'Fieldwork' },
  { name: 'Measurements', parentId: 'Fieldwork' },
  { name: 'Coursework', tint: 'blue' },
  { name: 'Fall semester', tint: 'violet', archived: true },
];

const NOTEBOOKS = [
  { title: 'Urban heat islands', folderId: 'Literature review' },
  { title: 'Tree canopy and cooling', folderId: 'Literature review' },
  { title: 'Resident interviews', folderId: 'Interviews' },
  { title: 'Sensor transects', folderId: 'Measurements' },
  { title: 'Defense prep', folderId: 'Fieldwork', pinned: true },
  { title: 'Bayesian statistics', folderId: 'Coursework', pinned: true },
  { title: 'GIS lab', folderId: 'Coursework', archived: true },
  { title: 'Climate seminar readings', folderId: 'Fall semester' },
  { title: 'Fermentation science', folderId: null, archived: true },
];

/** Returns a layout file for the student account, with nesting, pins and an archive. */
export function buildSampleLayout(provider: FakeProvider) {
  const flags = { pinned: false, archived: false };
  return JSON.stringify({
    format: 'sheaf-layout',
    version: 1,
    folders: FOLDERS.map(folder => ({
      id: folder.name,
      tint: 'gray',
      parentId: null,
      ...flags,
      ...folder,
    })),
    notebooks: NOTEBOOKS.map(notebook => ({
      remoteId: provider.database.getNotebook(notebook.title).id,
      ...flags,
      ...notebook,
    })),
  });
}

/** Signs in to the student account on Pro, and imports the sample layout. */
export async function signInWithSampleLayout(page: Page, app: AppDriver, provider: FakeProvider) {
  await app.signIn('student');
  await app.setPlan('yearly');
  await expect(getRow(page, 'Defense prep')).toBeVisible();
  await pickLayoutFile(page, app, buildSampleLayout(provider));
  await getButton(page, 'Import').click();
  await expect(page.getByText('Layout imported')).toBeVisible();
  // Also removes the toast.
  await app.restart();
  await expect(getRow(page, 'Thesis')).toBeVisible();
}
