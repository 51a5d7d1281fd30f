// The runtime is held at 1.17.0, the last release that downloads no CUDA files when it is installed.
// That release left out its type declarations.
declare module 'onnxruntime-node' {
  export * from 'onnxruntime-common';
}
