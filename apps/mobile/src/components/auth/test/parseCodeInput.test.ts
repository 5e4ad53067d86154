import { parseCodeInput } from "../parseCodeInput";

it.each([
  ["appends a typed digit", "482", "48", "482"],
  ["deletes a digit", "48291", "482915", "48291"],
  ["ignores separators", " 482-915\n", "", "482915"],
  ["converts full-width digits", "４８２９１５", "", "482915"],
  ["reads the code in a pasted email", "Code: 482915. Enter it in 10 minutes.", "", "482915"],
  ["replaces a partial code with a pasted one", "11482915", "11", "482915"],
  ["restarts when a digit follows a complete code", "4829157", "482915", "7"],
])("%s", (_title, text, currentCode, expectedCode) => {
  expect(parseCodeInput(text, currentCode)).toBe(expectedCode);
});
