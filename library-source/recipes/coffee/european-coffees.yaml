- id: cafe-au-lait
  name: Café au Lait
  sourceId: traditional
  tags: [Brewed, Classic, Hot, Breakfast]
  glass: Tea bowl
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: coffee, amount: 150, unit: ml, note: 'Hot, strong' }
    - { name: milk, amount: 150, unit: ml }
    - { name: sugar cube, amount: 1, unit: piece, isOptional: true }
  steps:
    - Heat the milk in a saucepan for about 3 minutes, until tiny bubbles ring the edge. Do not froth it.
    - Take the pan in one hand and the coffee pot in the other, and pour both together into a warmed bowl.
    - Drop in the sugar cube and stir.
  servingTip: The bowl is wide so that you can dunk a length of buttered baguette.
  info: This is what the French drink at home in the morning, made with brewed coffee and no foam. Brew it dark and about half again as strong as usual, or the milk will wash it out.
  illustrationSpec:
    colors: ['#CFA577', '#B2814F']
    texture: creamy
    effects: [steam]

- id: cafe-con-leche
  name: Café con Leche
  sourceId: traditional
  tags: [Regional, Espresso, Hot, Breakfast, Classic]
  glass: Coffee cup
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 75, unit: ml, note: 'Pulled long, or from a moka pot' }
    - { name: whole milk, amount: 105, unit: ml }
    - { name: sugar, amount: 1.5, unit: tsp, isOptional: true }
  steps:
    - Scald the milk in a small pan, taking it to about 80°C (175°F), just before it starts to climb.
    - Pour the espresso into a cup.
    - Add the milk through a small strainer to catch any skin, then stir in the sugar.
  servingTip: Have it with toast rubbed with tomato and olive oil, as at any Spanish bar before noon.
  info: Hotter, stronger and flatter than a latte, it has a cooked-milk sweetness loved across Spain and Latin America. In a hurry, Spaniards ask for the milk templada, cooled with a splash of cold.
  illustrationSpec:
    colors: ['#C49462', '#A26D3A']
    texture: creamy
    effects: [steam]

- id: galao
  name: Galão
  sourceId: traditional
  tags: [Regional, Latte, Hot, Breakfast]
  glass: Highball
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml, note: Pulled long }
    - { name: milk, amount: 180, unit: ml }
    - { name: sugar, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Warm a tall heatproof glass and stand it on a saucer with a long spoon inside.
    - Steam the milk to 70°C (160°F), with a loose, bubbly froth.
    - Pour in the espresso, fill to the brim with the milk and stir in the sugar.
  servingTip: Order it with a torrada, thick toast buttered on both sides, and hold the hot glass by its rim.
  info: Portugal's tall milky coffee is three parts milk to one of coffee and always comes in a glass. The same thing mixed half and half in a cup is a meia de leite.
  illustrationSpec:
    colors: ['#DEBD94', '#C79C69']
    texture: creamy
    topping: foam
    effects: [steam]

- id: wiener-melange
  name: Wiener Melange
  aliases: [Viennese Melange]
  sourceId: traditional
  tags: [Regional, Espresso, Hot]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 30, unit: ml, note: From a mild roast }
    - { name: milk, amount: 90, unit: ml }
    - { name: hot water, amount: 45, unit: ml }
  steps:
    - Lengthen the espresso with the hot water in a warmed cup.
    - Steam the milk to 65°C (150°F), until about half of it is airy foam.
    - Hold the foam back with a spoon while you pour in the liquid milk, then mound it on top.
  servingTip: Present it on a small metal tray with a glass of water, the spoon laid across the glass.
  info: The standby of Vienna's coffeehouses is gentler than a cappuccino, because the coffee is lighter roasted and diluted first. With whipped cream in place of the foam it becomes a Franziskaner.
  illustrationSpec:
    colors: ['#CBA072', '#AE7C4B']
    texture: creamy
    topping: foam
    effects: [steam]

- id: einspanner
  name: Einspänner
  aliases: [Vienna Coffee]
  sourceId: traditional
  tags: [Regional, Espresso, Creamy, Hot]
  glass: Irish coffee glass
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: heavy cream, amount: 60, unit: ml, note: Cold }
    - { name: hot water, amount: 60, unit: ml }
    - { name: powdered sugar, amount: 1, unit: tsp, note: For dusting, isOptional: true }
  steps:
    - Whip the cream, unsweetened, for about 2 minutes, until it stands up on the whisk.
    - Combine the espresso and hot water in a glass with a handle.
    - Cover the coffee from edge to edge with a thick cap of the cream.
    - Sift the powdered sugar over it at the table.
  servingTip: Do not stir. Drink the hot coffee through the cold cream, between forkfuls of apple strudel.
  info: It is named for Vienna's one-horse carriages, whose drivers are said to have held the glass in one hand and the reins in the other. Whip the cream firmly, or it will melt into the coffee before the first sip.
  illustrationSpec:
    colors: ['#5C3118', '#2A1409']
    texture: clear
    topping: whipped-cream
    effects: [steam]

- id: cafe-bombon
  name: Café Bombón
  sourceId: traditional
  tags: [Regional, Espresso, Sweet, Hot, After dinner]
  glass: Small glass
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: espresso, amount: 40, unit: ml }
    - { name: sweetened condensed milk, amount: 30, unit: ml }
  steps:
    - Pour the condensed milk into the center of a small clear glass, without smearing the sides, and let it level out.
    - Brew the espresso straight onto it. The milk is so dense that the two will not mix.
    - Serve in its two bands, with a small spoon for stirring them together.
  servingTip: Let it take the place of dessert after a long paella lunch.
  info: Bombón means a chocolate candy, and this specialty of Valencia and Alicante is about as sweet as one. Stir only partway if you want less sugar, and leave the rest in the glass.
  illustrationSpec:
    colors: ['#43210E', '#F6E6BE']
    isLayered: true
    texture: creamy
    topping: crema
    effects: [steam]

- id: bicerin
  name: Bicerin
  sourceId: traditional
  tags: [Regional, Chocolate, Hot, Dessert, Winter]
  glass: Irish coffee glass
  servings: 2
  prepMinutes: 12
  ingredients:
    - { name: espresso, amount: 120, unit: ml, note: Or moka pot coffee }
    - { name: dark chocolate, amount: 70, unit: g, note: Chopped }
    - { name: heavy cream, amount: 90, unit: ml, note: Cold }
    - { name: milk, amount: 140, unit: ml }
    - { name: sugar, amount: 2, unit: tsp }
  steps:
    - Whisk the cream only until it thickens and still pours, and keep it cold.
    - Heat the milk with the chocolate and sugar, whisking, and let it bubble gently for 2 minutes, until it coats the whisk.
    - Divide the chocolate among warm stemmed glasses.
    - Run the hot espresso over the back of a spoon onto the chocolate, then float the cream the same way.
  servingTip: Put the spoons away, since the three layers are supposed to meet only in your mouth.
  info: The name is Piedmontese for little glass, and Turin's Caffè Al Bicerin has been open since 1763. Its recipe is secret, but the principle is a chocolate thick enough to hold up the coffee.
  illustrationSpec:
    colors: ['#6B3D1E', '#3C1E14']
    isLayered: true
    texture: creamy
    topping: cream
    effects: [steam]

- id: marocchino
  name: Marocchino
  sourceId: traditional
  tags: [Espresso, Chocolate, Regional, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: cocoa powder, amount: 1, unit: tsp }
    - { name: milk, amount: 60, unit: ml }
    - { name: chocolate hazelnut spread, amount: 1, unit: tsp, isOptional: true }
  steps:
    - Smear the chocolate hazelnut spread around the inside of a small warm glass.
    - Pull the espresso into it and sift half the cocoa over the crema.
    - Froth the milk to 60°C (140°F) and spoon on enough of the creamy foam to double the height of the drink.
    - Blanket the top with the remaining cocoa.
  servingTip: Take it at the counter around eleven, and scrape the glass clean with your spoon.
  info: It comes from Alessandria in Piedmont, not from Morocco; the name is usually traced to a leather of the same brown. Bitter cocoa makes it a much drier drink than a mocha.
  illustrationSpec:
    colors: ['#B98654', '#4A2514']
    texture: creamy
    topping: foam
    dusting: cocoa
    effects: [steam]

- id: kaffeost
  name: Kaffeost
  aliases: [Cheese Coffee]
  sourceId: traditional
  tags: [Regional, Brewed, Savory, Hot, Winter]
  glass: Mug
  servings: 2
  prepMinutes: 15
  ingredients:
    - { name: ground coffee, amount: 30, unit: g, note: Coarse grind }
    - { name: bread cheese, amount: 80, unit: g, note: At room temperature }
    - { name: water, amount: 500, unit: ml }
  steps:
    - Heat the water and ground coffee in a pot until the first bubbles break through, then set it aside for 5 minutes to settle.
    - Cut the bread cheese into small dice and share them among the mugs.
    - Pour the coffee carefully off its grounds onto the cheese.
    - Wait 2 minutes, until the cubes are soft and warm but still whole.
  servingTip: Spoon out the cheese as you drink, with cloudberry jam on the side if you can find it.
  info: In northern Sweden and Finland, coffee is poured over a mild baked cheese that squeaks and soaks it up like a sponge. Halloumi is much too salty to stand in, but paneer browned in a dry pan comes close.
  illustrationSpec:
    colors: ['#7A4A26', '#43240F']
    texture: cloudy
    topping: marshmallows
    toppingColor: '#F4E3B4'
    effects: [steam]

- id: raf-coffee
  name: Raf Coffee
  sourceId: traditional
  tags: [Regional, Espresso, Creamy, Sweet, Hot]
  glass: Glass mug
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: half-and-half, amount: 150, unit: ml, note: Cold }
    - { name: sugar, amount: 2, unit: tsp }
    - { name: vanilla extract, amount: 0.25, unit: tsp }
  steps:
    - Put the half-and-half, sugar and vanilla in a steaming pitcher and pour the espresso in with them.
    - Steam everything together to 62°C (145°F), adding air until it has grown by a third.
    - Swirl and pour into a glass mug. It should be one even, pale color from top to bottom.
  servingTip: Offer it to someone who claims not to like coffee; it tastes like warm ice cream.
  info: A Moscow café first made it in the 1990s for a regular named Rafael, and it spread across the former Soviet Union. Steaming the coffee along with the cream is what sets it apart from a vanilla latte.
  illustrationSpec:
    colors: ['#EBD3B0', '#DBB98C']
    texture: creamy
    topping: foam
    toppingColor: '#F1DFC2'
    effects: [steam]
