#panel {
  color: #fdf5e6;
  font: 14px/20px Inter-Regular;
  accent-color: #fe954a;
}
#panel fieldset {
  min-width: 0;
  margin: 0 0 12px;
  padding: 14px 16px;
  border: 0;
  border-radius: 16px;
  background: #2a2725;
}
#panel legend {
  float: left;
  width: 100%;
  margin-bottom: 6px;
  padding: 0;
  font: 17px/24px BricolageGrotesque-Bold;
}
#panel label {
  display: flex;
  clear: both;
  align-items: center;
  gap: 10px;
  min-height: 30px;
  cursor: pointer;
}
#panel input {
  min-width: 0;
  margin: 0;
  font: inherit;
}
#panel input[type='number'] {
  width: 72px;
  margin: 6px 0 0 auto;
  padding: 4px 8px;
  border: 1px solid #7a7a7a;
  border-radius: 8px;
  background: #1b1918;
}
#panel p {
  margin: 8px 0 0;
  color: #ffd5a9;
  font-size: 13px;
}
