* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 480px;
  margin: 0 auto;
  background: #f3f3f6;
  color: #171c30;
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: grid;
  gap: 8px;
  justify-items: start;
  padding: 24px 20px 52px;
  background: linear-gradient(#213ea7, #2f58ee);
  color: #fff;
}
h1,
.brand {
  font-size: 1.9rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.025em;
}
h2 {
  font-size: 1.1rem;
}
.brand {
  margin-bottom: 28px;
  font-size: 1.3rem;
}
main {
  display: grid;
  gap: 16px;
  margin-top: -28px;
  padding: 20px 16px 8px;
  border-radius: 28px 28px 0 0;
  background: #f3f3f6;
}
footer {
  text-align: center;
}
footer a {
  display: inline-block;
  padding: 13px;
  color: #555e74;
  font-size: 0.85rem;
}
.card {
  display: grid;
  gap: 10px;
  padding: 16px;
  border: 1px solid #e2e6ef;
  border-radius: 18px;
  background: #fff;
}
.button {
  padding: 16px;
  border-radius: 16px;
  background: #213ea7;
  color: #fff;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.secondary,
.badge {
  background: #eaeeff;
  color: #213ea7;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.badge {
  padding: 4px 10px;
  border-radius: 14px;
  font-size: 0.85rem;
  font-weight: 600;
}
.success {
  background: #e7f4ea;
  color: #176040;
}
.muted {
  color: #555e74;
}
.star {
  color: #b47a00;
}
.multiline {
  white-space: pre-line;
}
