// npm runs this to make the package, from `npm pack` or a git URL, but also at the end of our own install.
if (!process.env.CBQ_INSTALLING) {
  await import('./install.mjs');
  await import('./build.mjs');
}
