<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyer customer simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="simulator.css" />
    <script type="module" src="simulator.js"></script>
  </head>
  <body>
    <header>
      <h1>foyer<span>.</span></h1>
      <p>Customer simulator</p>
    </header>
    <main>
      <div class="pickers">
        <label
          >Channel
          <select id="channel"></select
        ></label>
        <label
          >Customer
          <select id="customer"></select
        ></label>
        <label id="name-field">Name <input id="name" value="Ana Silva" /></label>
      </div>
      <ol id="messages" aria-label="Conversation" aria-live="polite"></ol>
      <p id="status" role="status"></p>
      <p id="error" role="alert"></p>
      <div id="samples" class="chips"></div>
      <form id="composer">
        <input
          id="text"
          aria-label="Message"
          placeholder="Write as the customer"
          autocomplete="off"
        />
        <input id="file" type="file" aria-label="Attachment" />
        <button class="primary">Send</button>
      </form>
    </main>
    <aside id="controls"></aside>
  </body>
</html>
