module.exports = {
  // `lazyImports: false` evaluates modules in import order, and adds no wrapper for an import.
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind", lazyImports: false }]],
};
