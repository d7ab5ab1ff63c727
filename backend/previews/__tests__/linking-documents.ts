import { docxOf, sampleXlsx, sampleZip } from '../../demo/samples';

const drawing = 'http://schemas.openxmlformats.org/drawingml/2006';
const odfNamespaces = [
  ...['office', 'text', 'table'].map(
    (name) => `xmlns:${name}="urn:oasis:names:tc:opendocument:xmlns:${name}:1.0"`,
  ),
  'xmlns:draw="urn:oasis:names:tc:opendocument:xmlns:drawing:1.0"',
  'xmlns:svg="urn:oasis:names:tc:opendocument:xmlns:svg-compatible:1.0"',
  'xmlns:xlink="http://www.w3.org/1999/xlink"',
].join(' ');

function odt(body: string, scripts = '', files: Record<string, string> = {}) {
  const type = 'application/vnd.oasis.opendocument.text';
  const listed = ['content.xml', ...Object.keys(files)].map(
    (path) => `<m:file-entry m:full-path="${path}" m:media-type="text/xml"/>`,
  );
  return sampleZip({
    mimetype: type,
    ...files,
    'content.xml': `<office:document-content ${odfNamespaces} office:version="1.2">${scripts}<office:body><office:text><text:p>Own words</text:p>${body}</office:text></office:body></office:document-content>`,
    'META-INF/manifest.xml': `<m:manifest xmlns:m="urn:oasis:names:tc:opendocument:xmlns:manifest:1.0" m:version="1.2"><m:file-entry m:full-path="/" m:media-type="${type}"/>${listed.join('')}</m:manifest>`,
  });
}

const frame = (content: string) =>
  `<text:p><draw:frame svg:width="4cm" svg:height="3cm" text:anchor-type="as-char">${content}</draw:frame></text:p>`;
const docx = (run: string, links?: [string, string][]) =>
  docxOf(`<w:p><w:r><w:t>Own words</w:t></w:r>${run}</w:p>`, links);

/** Documents that link to a picture or a text instead of holding it, by file name. */
export function linkingDocuments(
  picture: string,
  text: string,
): Record<string, Uint8Array | string> {
  const linked = (href: string) =>
    `xlink:href="${href}" xlink:type="simple" xlink:actuate="onLoad"`;
  const html = (body: string) =>
    `<html><body><table><tr><td>Own words</td><td>${body}</td></tr></table></body></html>`;
  return {
    'picture.docx': docx(
      `<w:r><w:drawing><wp:inline xmlns:wp="${drawing}/wordprocessingDrawing"><wp:extent cx="900000" cy="900000"/><wp:docPr id="1" name="p"/><a:graphic xmlns:a="${drawing}/main"><a:graphicData uri="${drawing}/picture"><pic:pic xmlns:pic="${drawing}/picture"><pic:nvPicPr><pic:cNvPr id="1" name="p"/><pic:cNvPicPr/></pic:nvPicPr><pic:blipFill><a:blip r:link="r1"/></pic:blipFill><pic:spPr><a:xfrm><a:ext cx="900000" cy="900000"/></a:xfrm><a:prstGeom prst="rect"/></pic:spPr></pic:pic></a:graphicData></a:graphic></wp:inline></w:drawing></w:r>`,
      [['image', picture]],
    ),
    'field.docx': docx(
      `<w:fldSimple w:instr='INCLUDEPICTURE "${picture}" \\d'/><w:fldSimple w:instr='INCLUDETEXT "${text}"'/>`,
    ),
    'field.rtf': `{\\rtf1 Own words {\\field{\\*\\fldinst INCLUDEPICTURE "${picture}" \\\\d}{\\fldrslt }}}`,
    'picture.odt': odt(frame(`<draw:image ${linked(picture)}/>`)),
    'frame.odt': odt(frame(`<draw:floating-frame ${linked(text)}/>`)),
    'object.odt': odt(frame(`<draw:object ${linked(text)}/>`)),
    'section.odt': odt(
      `<text:section text:name="s"><text:section-source ${linked(text)} text:filter-name="Text"/><text:p/></text:section>`,
    ),
    'formula.xlsx': sampleXlsx({ Sheet: [['Own words', `=_xlfn.WEBSERVICE("${text}")`]] }),
    'picture.doc': html(`<img src="${picture}">`),
    'background.doc': html(`<table background="${picture}"><tr><td>x</td></tr></table>`),
    'frame.doc': html(`<iframe src="${text}"></iframe><link rel="stylesheet" href="${text}">`),
    'picture.xls': html(`<img src="${picture}">`),
  };
}

/** A document whose Basic macro is set to run as it opens and as it is exported. */
export function documentWithMacro(statements: string): Uint8Array {
  const library = 'xmlns:library="http://openoffice.org/2000/library"';
  // The older way to name a macro, as Debian's LibreOffice may lack the provider of the newer.
  const listeners = ['dom:load', 'office:load-finished', 'office:copy-to'].map(
    (event) =>
      `<script:event-listener script:language="ooo:StarBasic" script:event-name="${event}" script:macro-name="document:Standard.Auto.Main"/>`,
  );
  const scripts = `<office:scripts xmlns:script="urn:oasis:names:tc:opendocument:xmlns:script:1.0" xmlns:ooo="http://openoffice.org/2004/office" xmlns:dom="http://www.w3.org/2001/xml-events"><office:event-listeners>${listeners.join('')}</office:event-listeners></office:scripts>`;
  return odt('', scripts, {
    'Basic/script-lc.xml': `<library:libraries ${library}><library:library library:name="Standard" library:link="false"/></library:libraries>`,
    'Basic/Standard/script-lb.xml': `<library:library ${library} library:name="Standard" library:readonly="false" library:passwordprotected="false"><library:element library:name="Auto"/></library:library>`,
    'Basic/Standard/Auto.xml': `<script:module xmlns:script="http://openoffice.org/2000/script" script:name="Auto" script:language="StarBasic">Sub Main\n${statements}\nEnd Sub</script:module>`,
  });
}
