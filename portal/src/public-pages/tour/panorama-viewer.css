div.pnlm-container {
  background: var(--brand);
  font-family: inherit;
}
.pnlm-container :is(.pnlm-load-box, .pnlm-info-box) {
  border-radius: 16px;
  font-size: 0.9375rem;
}
.pnlm-container .pnlm-load-box p {
  margin: 20px 0;
}
.panorama-frame {
  position: fixed;
  inset: 0;
}
.panorama-frame > .prompt {
  height: 100%;
  border-radius: 0;
}
