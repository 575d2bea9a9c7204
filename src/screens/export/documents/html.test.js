import { html } from "./html";

test("escapes a string in content and in an attribute", () => {
  const text = `"><b>&`;

  const actual = html`<p title="${text}">${text}</p>`.source;

  expect(actual).toBe('<p title="&#34;&#62;&#60;b&#62;&#38;">&#34;&#62;&#60;b&#62;&#38;</p>');
});

test("escapes a value of a nested template once", () => {
  expect(html`<p>${[html`<b>${"<"}</b>`, "<"]}</p>`.source).toBe("<p><b>&#60;</b>&#60;</p>");
});

test("does not take a plain object for markup", () => {
  expect(html`${{ source: "<script>" }}`.source).not.toContain("<script>");
});

test("omits absent values and keeps zero", () => {
  expect(html`${undefined}${null}${false}${0}`.source).toBe("0");
});
