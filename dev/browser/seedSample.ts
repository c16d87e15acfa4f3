import type { Locale } from '../../mobile/src/device/system';
import { resolveLanguage } from '../../mobile/src/domain/settings';
import { THUMBNAIL_EDGE, thumbnailPath } from '../../mobile/src/domain/visits/photoPaths';
import { createDice } from '../samples/dice';
import { drawPhoto } from '../samples/drawPhoto';
import { generateLog, SAMPLES } from '../samples/generateLog';
import type { SampleName } from '../samples/names';
import { storeLog } from '../samples/storeLog';
import { temporaryUri } from './device/fileUris';
import { imageResizer } from './device/imaging';
import type { Installation } from './device/installation';

export async function seedSample(
  { storage, documents }: Installation,
  name: SampleName,
  locale: Locale,
): Promise<void> {
  const language = resolveLanguage('system', locale.languages());
  const visits = generateLog({ ...SAMPLES[name], language, now: Date.now() });
  await storeLog(storage, visits);

  const photos = visits.flatMap(visit => visit.photos);
  await Promise.all(
    photos.map(async (photo, index) => {
      const uri = temporaryUri(await drawPhoto(createDice(index), photo));
      const thumbnail = await imageResizer.shrink(uri, THUMBNAIL_EDGE);
      await documents.copyIn(uri, photo.localUri);
      await documents.copyIn(thumbnail.uri, thumbnailPath(photo.id));
    }),
  );
}
