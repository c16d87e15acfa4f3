import { signIn } from '../../support/online';

/** A wish counts from when it is acknowledged, until the user so much as tries to change it. */
async function wishing({ app, any, memory }, isShared: boolean, run) {
  const { id, visitId, pixels } = any('file') ?? {};
  if (!id) {
    return null;
  }
  await Promise.all([app.log.load([visitId]), app.photoSharing.load()]);
  const visit = app.log.visit(visitId);
  const photo = visit.photos.find(each => each.id === id);
  const { state } = app.photoSharing.getState().statusOf(photo);
  const isOffered = state === 'failed' || isShared === ['private', 'withdrawing'].includes(state);
  return (
    isOffered && {
      isModal: true,
      async run() {
        memory.wishes = memory.wishes.filter(wish => wish.id !== id);
        await run(visit, photo);
        memory.wishes.push({ id, visitId, pixels, isShared });
      },
    }
  );
}

/** After it, a queued photo may rightly never be sent. */
function stranding({ memory }, run) {
  return {
    run() {
      memory.wishes = memory.wishes.filter(({ isShared }) => !isShared);
      return run();
    },
  };
}

export const SHARING_DEEDS = {
  signOut: scene => stranding(scene, scene.app.session.signOut),
  optOut: scene => stranding(scene, () => scene.app.photoSharing.setOptIn(false)),

  async share(scene) {
    const { app, label } = scene;
    if (!app.session.getState().account) {
      await signIn(app, `${label}@example.com`);
    }
    await app.photoSharing.setOptIn(true);
    return wishing(scene, true, app.photoSharing.share);
  },

  withdraw: scene => wishing(scene, false, (_, photo) => scene.app.photoSharing.withdraw(photo)),
};
