import { proBilling } from '../doubles/testBilling';
import { createTestDevice } from '../doubles/testDevice';
import { launch } from './app';

export async function launchPro(device = createTestDevice()) {
  const app = await launch(device, { billing: proBilling() });
  await app.pro.check();
  return app;
}

/** Picks a file, given as its bytes or its lines. */
export async function previewFile({ device, importer }, content, name = 'rides.csv') {
  device.nextDocument(name, Array.isArray(content) ? content.join('\n') : content);
  await importer.chooseFile();
  return importer.getState().preview;
}

export async function importFile(app, content, name?: string) {
  await previewFile(app, content, name);
  await app.importer.commit();
  return app.importer.getState().result;
}

/** Answers the question about a name in the open preview. */
export async function answerName({ importer }, name: string, answer) {
  const { key } = importer.getState().preview.list.names.find(question => question.name === name);
  await importer.answer({ names: { [key]: answer } });
  return importer.getState().preview;
}

export const ridesOf = ({ list }) =>
  list.rides.map(ride => `${ride.date} ${ride.attractionId.split('.').at(-1)} ×${ride.count}`);

export const causesOf = ({ list }) => list.unresolved.map(({ row, cause }) => `${row} ${cause}`);
