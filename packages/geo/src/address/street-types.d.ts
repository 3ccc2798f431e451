declare module "street-types" {
  const streetTypes: { abbrs: string[]; standardAbbr: string }[];
  export default streetTypes;
}
