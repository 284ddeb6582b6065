/** The server's required variables in development and in tests. */
export const DEVELOPMENT_ENVIRONMENT = {
  DATABASE_URL: process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/leeway",
  SMTP_URL: "smtp://127.0.0.1:1025",
  MAIL_FROM: "Leeway <no-reply@leeway.example>",
  SUPPORT_EMAIL: "support@leeway.example",
  PUBLIC_URL: "http://localhost:3000",
  BIND_ADDRESS: "127.0.0.1",
};
