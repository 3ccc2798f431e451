/** @type {import("next").NextConfig} */
export default {
  poweredByHeader: false,
  // The workspace's own task checks types, once.
  typescript: { ignoreBuildErrors: true },
  images: { unoptimized: true },
};
