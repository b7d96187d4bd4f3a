.picker {
  display: grid;
  gap: 6px;
}
