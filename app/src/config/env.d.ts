declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

declare module '*.png' {
  const asset: number;
  export default asset;
}
