// The tests compile the server against the DOM's `RequestInit`, which lacks this standard option.
interface RequestInit {
  duplex?: 'half';
}
