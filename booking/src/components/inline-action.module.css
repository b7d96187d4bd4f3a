.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 6px;
}
