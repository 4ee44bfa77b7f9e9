/** Made by metro.config.js. */
declare module 'editor-page' {
  const page: string;
  export default page;
}
