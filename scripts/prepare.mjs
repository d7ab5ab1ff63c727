// @ts-check
// npm runs `prepare` when it packs Satchel or installs it from git, and also after `npm ci` in a
// checkout, which must not build. It sets this variable only when it is making a package.
if (process.env.npm_package_resolved) {
  // An install that the build has to start is not making one.
  delete process.env.npm_package_resolved;
  process.argv.push('scripts/package.ts');
  await import('./run.mjs');
}
