import type { Article } from "./article";

export const MAKING = [
  {
    id: "logo-files",
    title: "Which logo files work",
    summary: "What to ask a customer for, and why a file is refused.",
    keywords: "png transparent svg pdf eps ai vector heic webp damaged blank incomplete large upload error",
    passages: [
      {
        paragraphs: [
          "Ask for a PNG with a transparent background, at least 1,000 pixels wide. Have it emailed, since texting often turns it into a JPEG. A PNG over 4096 pixels is scaled down for you.",
        ],
      },
      {
        heading: "When a file is refused",
        paragraphs: [
          "A JPEG, a screenshot, a WebP, an iPhone photo or a PNG with a solid background: tap **Remove background** under the message.",
          "An SVG, a PDF or an Illustrator file: ask the customer for a PNG. If you can't wait, open the file, zoom in, take a screenshot and choose that.",
          "Empty, incomplete or damaged: it went wrong on its way to you, so ask for it again. Over 50 MB or 64 megapixels: ask for a smaller copy.",
          "A refused file changes nothing in your design.",
        ],
      },
    ],
  },
  {
    id: "remove-background",
    title: "Removing a logo's background",
    summary: "Turn a JPEG, a photo or a screenshot into a usable logo.",
    keywords: "jpeg jpg transparent png screenshot photo business card white box halo tolerance crop cut out",
    passages: [
      {
        steps: [
          "In the Editor's **Logo** panel, choose the picture. Under the message, tap **Remove background**.",
          "If there is more in the picture than the logo, drag the corners in **Before**, or tap **Crop** for a larger view with sliders.",
          "Look at **After**. The checkerboard is what will be clear. **Show on dark** helps you see white parts.",
          "Tap any area in **After** to remove it, or to bring it back. **Undo** takes back the last change.",
          "Tap **Use this logo**.",
        ],
        paragraphs: [
          "All of this happens on your device. The customer's file is not changed or sent anywhere.",
        ],
      },
      {
        heading: "Choosing what goes",
        paragraphs: [
          "**Everywhere** also clears the middles of letters such as O and A. **Outside only** keeps what the logo surrounds, such as white lettering on a badge or a mascot's eyes. **Where I tap** starts from the whole picture, for a logo that is a colored square or a full scene.",
          "Raise **Tolerance** if specks or shadows are left. Lower it if pale parts of the logo disappear.",
        ],
      },
      {
        heading: "Photographing a logo",
        paragraphs: [
          "Lay the card or shirt flat in even light, and shoot from straight above with no flash. The background is found by its color, so a logo can't be lifted off a busy photo.",
        ],
      },
    ],
  },
  {
    id: "checks",
    title: "Can it be made?",
    summary: "What the warnings on a patch mean, and how to fix them.",
    keywords: "warning triangle check small thin colors merrow edge tall coarse blurry resolution limits",
    passages: [
      {
        paragraphs: [
          "When a patch may be hard to make, a small triangle with a number appears under **Undo** in the Editor. Tap it for the reasons. Most come with a button that makes the fix, and a fix can be undone.",
          "Makers' limits differ, so a warning never stops you from saving or exporting, and it is not in any picture that you send.",
        ],
      },
      {
        heading: "Small text and thin lines",
        paragraphs: [
          "Embroidered capitals should be about 6.4 mm (1/4 in) tall, with lines of 1.3 mm. Woven, PVC and leather hold text down to 2 mm, and printed patches 1.5 mm. Chenille letters need about an inch; small lettering on chenille is embroidered. **Enlarge the text**, choose a bolder font, or change to a finer material.",
        ],
      },
      {
        heading: "Colors",
        paragraphs: [
          "Embroidery usually takes up to 9 colors, woven and PVC 8, and chenille 3. A printed patch takes any number. A laser leaves one color, so on leather **Engrave it all** turns printed art into engraving.",
        ],
      },
      {
        heading: "Edge, border and size",
        paragraphs: [
          "Art has to stay inside the stitching and the border, and 1.5 mm from the edge: **Bring it inside** does that. A merrowed border can't turn a sharp inside corner, so **Use a satin border** on stars and cut-out shapes.",
          "A patch may ripple when it is over 2.35 in tall on a cap's front, 2 in on a beanie, or 1.4 in on a side or back. **Shrink to fit** brings it down.",
        ],
      },
      {
        heading: "A coarse logo",
        paragraphs: [
          "A small file looks rough once it is made large. The warning says how many pixels to ask the customer for.",
        ],
      },
    ],
  },
  {
    id: "production",
    title: "Cut files and vendor sheets",
    summary: "Files for your laser, or for the vendor who makes the patch.",
    keywords: "laser svg engrave score lightburn glowforge xtool sheet png pdf print try-on paper pvc",
    passages: [
      {
        heading: "Lasering a leather patch",
        steps: [
          "In the Editor, tap **Export** and find **Make the patch**.",
          "If the hat has more than one patch, pick which.",
          "Tap **Cut file**, and send the SVG to the computer that runs your laser.",
          "In the laser program, check the size, then set black to engrave, blue to score and red to cut, in that order.",
        ],
        paragraphs: [
          "The file is at true size, and its lettering is already outlines, so the computer needs no fonts. The blue line marks where to stitch: turn that layer off if you don't want it. Cut one on scrap before a whole sheet.",
          "**Sheets of patches** lays out a whole order. Enter how many and the size of your sheet. You get one file for the full sheets and one for the rest, and each name says how many times to run it.",
          "**One-color art** is a black and white PNG at true size, for programs that engrave from a picture.",
          "These files are offered only for leather. Never laser PVC: its fumes are toxic.",
        ],
      },
      {
        heading: "Ordering from a vendor",
        paragraphs: [
          "**Vendor sheet** makes a PDF with the patch and its flat art at true size, and the material, border, colors, exact wording, hat and placement. Tick the backing that you want. Made from an order, it has the quantity too.",
          "Print it at 100%, check the one-inch bar with a ruler, and cut the patch out. Held on a real hat, it shows the customer the size before anything is made.",
        ],
      },
    ],
  },
] as const satisfies Article[];
