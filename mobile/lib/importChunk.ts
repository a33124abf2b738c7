/**
 * What `import()` compiles to on the web, in place of Expo's own loader. Expo gathers the code that lazy chunks
 * share into one file, which the page would load before anything is drawn. The build takes that file out of
 * the page (scripts/lib/buildPage.mjs), and this loads it with the first chunk that needs it.
 */

declare const require: { importAll(moduleId: number): unknown };
declare const module: { exports: unknown };
declare function __loadBundleAsync(file: string): Promise<void>;

/** Absent from the development server's page and from a phone's web view, which share no code. */
const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-chunk]');

/** A deploy removes the files of the build that an open tab runs. Once per file, so that a broken build cannot loop. */
async function isGoneInDeploy(file: string): Promise<boolean> {
  const { status } = await fetch(file, { method: 'HEAD', cache: 'no-store' });
  if (status !== 404 || sessionStorage.getItem(file)) return false;
  sessionStorage.setItem(file, 'gone');
  return true;
}

async function load(file: string): Promise<void> {
  try {
    await __loadBundleAsync(file);
  } catch (error) {
    if (!(await isGoneInDeploy(file))) throw error;
    location.reload();
    // The screen goes on waiting while the page reloads, unless the user chose to stay with a form.
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    throw error;
  }
}

module.exports = async function importChunk(
  moduleId: number,
  files: Record<number, string> | null,
): Promise<unknown> {
  const own = files?.[moduleId];
  if (!own) {
    try {
      return require.importAll(moduleId);
    } catch {
      // With no file of its own and not in the entry, it is in the shared one.
    }
  }
  const needsShared = shared && (!own || !shared.dataset.notFor?.includes(own));
  await Promise.all([own && load(own), needsShared && load(shared.content)]);
  return require.importAll(moduleId);
};
