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
  const isOffered = isShared ? state !== 'shared' : state !== 'private';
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

export const SHARING_DEEDS = {
  async share(scene) {
    const { app, label, memory } = scene;
    if (!app.session.getState().account) {
      memory.wishes = memory.wishes.filter(({ isShared }) => !isShared);
      await signIn(app, `${label}@example.com`);
    }
    await app.photoSharing.setOptIn(true);
    return wishing(scene, true, app.photoSharing.share);
  },

  withdraw: scene => wishing(scene, false, (_, photo) => scene.app.photoSharing.withdraw(photo)),
};
