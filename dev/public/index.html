<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Paytide</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                color-scheme: light dark;
            }
            /* A desktop window shows the app at the width of a phone. */
            #root {
                display: flex;
                max-width: 430px;
                margin: 0 auto;
                overflow: hidden;
            }
            /*
             * On a phone, react-native-screens detaches an inactive tab or a covered screen and
             * keeps its layout. In a browser it leaves the first drawn and collapses the second.
             */
            #root [style*='z-index: -1'] > [aria-hidden='true'],
            #root div[style*='display: none'] {
                display: flex !important;
                content-visibility: hidden;
            }
            /* A field's box or its caret shows the focus, as on a phone. */
            input,
            textarea {
                outline: none;
            }
            ::selection {
                background: rgb(201 162 39 / 35%);
            }
        </style>
    </head>
    <body>
        <div id="root"></div>
    </body>
</html>
