/* As on a phone, a field shows its focus with its own border. react-native-web sets `dir`. */
input[dir],
textarea[dir] {
  outline: none;
}
