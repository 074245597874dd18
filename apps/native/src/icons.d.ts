// The package maps these subpaths to declaration files that it does not ship. Importing the
// package root instead would bundle every icon.
declare module "@tabler/icons-react-native/*" {
  const icon: import("@tabler/icons-react-native").Icon;
  export default icon;
}
