import { createClient } from '../../mobile/src/api/client';
import { keepsTheContract } from '../../test/contract/backendContract';
import { attachFilesFrom } from '../../test/doubles/phoneFormData';
import { useStage } from './support/stage';

const stage = useStage({ published: false });
afterAll(() => jest.restoreAllMocks());

keepsTheContract(() => {
  const disk = new Map();
  attachFilesFrom(disk);
  return {
    disk,
    backend: createClient(stage.api.url),
    publish: catalog => stage.publish({ catalog, hash: 'bundled', faults: [] }),
    mailTo(address) {
      const { subject, text } = stage.mail.inbox.find(({ to }) => to === address);
      return { code: /\d{6}/.exec(text)[0], language: subject.includes('コード') ? 'ja' : 'en' };
    },
  };
});
