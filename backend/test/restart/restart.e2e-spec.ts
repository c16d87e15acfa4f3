import { holdLoadThrough } from '../support/load';
import { useStage } from '../support/stage';
import { createCluster } from './cluster';

// Below the ports that the system hands out, so that no connection takes it during a restart.
const PORT = Number(process.env.CLUSTER_PORT ?? 6250);
const RESTARTS = 5;

let cluster;
beforeAll(async () => {
  cluster = await createCluster(PORT);
  stage.closers.push(cluster.remove);
  await cluster.start();
  process.env.DATABASE_URL = cluster.url;
});
const stage = useStage();

const recoveries = async () => (await cluster.log()).split('automatic recovery').length - 1;

it.each([
  ['fast', 0],
  ['immediate', RESTARTS],
])('loses nothing that it acknowledged to %s stops of PostgreSQL', async (mode, crashes) => {
  const before = await recoveries();
  const figures = await holdLoadThrough(stage, {
    outages: RESTARTS,
    stop: () => cluster.stop(mode),
    start: cluster.start,
    uploadsBetween: 60,
    photoWidth: 1600,
  });
  expect((await recoveries()) - before).toBe(crashes);
  console.info(mode, figures);
});
