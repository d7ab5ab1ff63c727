// @ts-check
// npm runs `prepare` when it packs Satchel or installs it from git, and also after `npm ci` in a
// checkout, which must not build.
const { env } = process;

// npm passes --global on to the install that it starts in its clone, which replaces the
// destination with a link to that clone.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true') {
  console.error('npm cannot install this globally from git. Run `npm pack URL`, and install that.');
  process.exit(1);
}

// Set only when npm is making a package, which an install that the build starts is not.
if (env.npm_package_resolved) {
  delete env.npm_package_resolved;
  process.argv.push('scripts/package.ts');
  await import('./run.mjs');
}
