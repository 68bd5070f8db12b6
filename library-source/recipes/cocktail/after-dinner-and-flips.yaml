- id: espresso-martini
  name: Espresso Martini
  aliases: [Vodka Espresso]
  sourceId: iba
  tags: [Modern classic, After dinner, Espresso]
  glass: Martini
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: vodka, amount: 50, unit: ml }
    - { name: espresso, amount: 30, unit: ml, note: Strong and freshly pulled }
    - { name: coffee liqueur, amount: 30, unit: ml, note: Such as Kahlúa }
    - { name: simple syrup, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: coffee beans, amount: 3, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Pull the espresso and let it stand for 1 minute while you measure the vodka, coffee liqueur and syrup into a shaker.
    - Pour in the espresso, fill to the top with ice and shake as hard as you can for 15 seconds.
    - Fine-strain into a chilled glass in one quick pour, so that the foam comes along with the liquid.
    - Wait 30 seconds for a firm tan head to form, then set the coffee beans in the center.
  servingTip: Serve it in place of both coffee and dessert when the night has some way to go.
  info: A London customer asked for something to wake her up, and this was what Dick Bradsell made her. The foam comes from fresh coffee and hard shaking, with no cream involved. Strong moka pot coffee is the best substitute for espresso.
  illustrationSpec:
    colors: ['#59331C', '#27140B']
    texture: cloudy
    topping: crema
    toppingColor: '#DDB98C'
    garnishes: [coffee-beans]

- id: brandy-alexander
  name: Brandy Alexander
  aliases: [Alexander]
  sourceId: iba
  tags: [Classic, Creamy, Chocolate, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: cognac, amount: 30, unit: ml }
    - { name: crème de cacao, amount: 30, unit: ml, note: Dark }
    - { name: heavy cream, amount: 30, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Freshly grated, to garnish', isOptional: true }
  steps:
    - Measure the cognac and crème de cacao into a shaker before the cream, which would coat the jigger.
    - Shake with ice for 15 seconds, until the sound softens as the cream thickens.
    - Strain into a chilled coupe and grate nutmeg over the middle.
  servingTip: Bring it out by the fire after a holiday dinner, with thin ginger cookies.
  info: The first Alexander was made with gin, but the brandy version soon eclipsed it. It tastes like melted chocolate ice cream with a warm finish; add half as much cognac again if you like it less sweet.
  illustrationSpec:
    colors: ['#E9D2B4', '#CDA67C']
    texture: creamy
    dusting: nutmeg

- id: grasshopper
  name: Grasshopper
  sourceId: iba
  tags: [Classic, Creamy, Dessert, After dinner, Chocolate]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: green crème de menthe, amount: 20, unit: ml }
    - { name: white crème de cacao, amount: 20, unit: ml }
    - { name: heavy cream, amount: 20, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: dark chocolate, unit: to_taste, note: 'Shaved, to garnish', isOptional: true }
    - { name: mint, amount: 1, unit: piece, note: 'Leaf, to garnish', isOptional: true }
  steps:
    - Pour the crème de menthe, crème de cacao and cream over ice in a shaker.
    - Shake fast for 12 seconds to work in some air, then strain into a small glass from the freezer.
    - Scrape a little chocolate over the top with a peeler and lay the mint leaf beside it.
  servingTip: Serve it as dessert with thin chocolate wafers, or blend it with vanilla ice cream as they do in Wisconsin.
  info: Tujague's restaurant in New Orleans claims this mint chocolate classic and still serves it. Use the clear crème de cacao, because the dark kind turns the pastel green to khaki.
  illustrationSpec:
    colors: ['#CDF2D4', '#92DDAC']
    texture: creamy
    dusting: chocolate
    garnishes: [mint]

- id: golden-dream
  name: Golden Dream
  sourceId: iba
  tags: [Creamy, Citrus, After dinner, Classic]
  glass: Coupe
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: Galliano, amount: 20, unit: ml }
    - { name: triple sec, amount: 20, unit: ml }
    - { name: orange juice, amount: 20, unit: ml, note: 'Fresh, without pulp' }
    - { name: heavy cream, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: orange, amount: 1, unit: piece, note: 'Twist, to garnish', isOptional: true }
  steps:
    - Put the Galliano, triple sec and orange juice in a shaker and fill it with ice.
    - Add the cream at the last moment and shake for 15 seconds, before the juice has a chance to split it.
    - Strain into a small chilled coupe and garnish with a fine orange twist.
  servingTip: Almond biscotti or a plain butter cookie is all it needs after a meal.
  info: With only a spoonful of cream, this is lighter than most dessert cocktails, like orange sherbet with Galliano's vanilla and anise behind it. Stay with heavy cream, since milk is more likely to curdle against the juice.
  illustrationSpec:
    colors: ['#FFF0B8', '#FBD878']
    texture: creamy
    garnishes: [orange-twist]

- id: porto-flip
  name: Porto Flip
  aliases: [Port Flip]
  sourceId: iba
  tags: [Classic, After dinner, Creamy, Winter]
  glass: Nick and Nora
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: tawny port, amount: 45, unit: ml }
    - { name: brandy, amount: 15, unit: ml }
    - { name: egg yolk, amount: 10, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Freshly grated, to garnish', isOptional: true }
  steps:
    - Break up the egg yolk with a fork so that you can measure it, and put it in a shaker with the port.
    - Add the brandy and ice together and shake for 20 seconds. Left standing in spirit, yolk starts to set.
    - Strain through a fine sieve into a small stemmed glass and dust with nutmeg.
  servingTip: Sip it at the end of a winter meal with walnuts and dried figs.
  info: A flip gets its velvet from egg alone, and port is sweet enough that this one needs no sugar. The yolk is uncooked and alcohol does not make it safe, so use a pasteurized egg if in doubt.
  illustrationSpec:
    colors: ['#D2A088', '#AC6C5C']
    texture: creamy
    dusting: nutmeg

- id: white-russian
  name: White Russian
  sourceId: traditional
  tags: [Classic, Creamy, After dinner, Sweet]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: coffee liqueur, amount: 30, unit: ml }
    - { name: heavy cream, amount: 30, unit: ml, note: Cold }
    - { name: ice, unit: to_taste }
  steps:
    - Stir the vodka and coffee liqueur with ice in a rocks glass for 15 seconds.
    - Beat the cream in a cup with a fork for 20 seconds, until slightly thickened but still runny.
    - Pour it onto one of the ice cubes so that it spreads across the top in a white layer.
  servingTip: Sip through the cream or swirl it in, preferably on the sofa with a movie.
  info: A Black Russian with cream was a fading 1960s drink until The Big Lebowski revived it in 1998. Half-and-half makes a lighter one, though it will marble into the coffee instead of floating.
  illustrationSpec:
    colors: ['#FBF3E2', '#C9A074', '#45230F']
    texture: creamy
    ice: cubed

- id: mudslide
  name: Mudslide
  sourceId: traditional
  tags: [Dessert, Frozen, Creamy, Chocolate]
  glass: Hurricane
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: vodka, amount: 30, unit: ml }
    - { name: coffee liqueur, amount: 30, unit: ml }
    - { name: Irish cream, amount: 30, unit: ml }
    - { name: vanilla ice cream, amount: 130, unit: g }
    - { name: ice, amount: 100, unit: g }
    - { name: chocolate syrup, amount: 1, unit: tbsp, note: For the glass, isOptional: true }
    - { name: whipped cream, amount: 15, unit: g, note: To top, isOptional: true }
  steps:
    - Streak the inside of a hurricane glass with most of the chocolate syrup and freeze it for 3 minutes, so that the streaks hold.
    - Blend the vodka, coffee liqueur, Irish cream and ice for 15 seconds, until no chunks remain.
    - Add the ice cream and blend on low for 10 seconds, just until thick and smooth.
    - Pour into the glass and finish with the whipped cream and the last of the syrup.
  servingTip: Treat it as dessert after a cookout, or split it between two small glasses.
  info: The Wreck Bar on Grand Cayman says it began as a White Russian made with Irish cream because the bar had no fresh cream. For a shorter drink, shake just the vodka and the two liqueurs and serve them on the rocks.
  illustrationSpec:
    colors: ['#E4C9A6', '#BE9468']
    texture: frozen
    topping: whipped-cream
    drizzle: chocolate
    effects: [straw]

- id: chocolate-martini
  name: Chocolate Martini
  aliases: [Chocolatini]
  sourceId: traditional
  tags: [Chocolate, Dessert, Creamy, After dinner]
  glass: Martini
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: vodka, amount: 45, unit: ml }
    - { name: crème de cacao, amount: 30, unit: ml, note: Dark }
    - { name: half-and-half, amount: 30, unit: ml }
    - { name: chocolate syrup, amount: 1, unit: tbsp }
    - { name: salt, unit: to_taste, note: A few grains }
    - { name: ice, unit: to_taste }
    - { name: dark chocolate, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Turn a cold martini glass by its stem while you trail a thread of the chocolate syrup around the inside.
    - Stir the remaining syrup and the salt into the half-and-half in a shaker, since the syrup would otherwise stick to the tin.
    - Add the vodka, crème de cacao and ice, and shake for 15 seconds.
    - Strain into the middle of the glass and grate the dark chocolate over it.
  servingTip: Share a bowl of strawberries with it on Valentine's Day.
  info: Crème de cacao smells of chocolate but has little body, so syrup and a splash of dairy fill it out. The salt is what keeps it from tasting like chocolate milk, and vanilla vodka is a good swap for plain.
  illustrationSpec:
    colors: ['#B08462', '#77492F']
    texture: creamy
    drizzle: chocolate
    dusting: chocolate

- id: pink-squirrel
  name: Pink Squirrel
  sourceId: traditional
  tags: [Creamy, Nutty, Dessert, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: crème de noyaux, amount: 30, unit: ml }
    - { name: white crème de cacao, amount: 22.5, unit: ml }
    - { name: heavy cream, amount: 45, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Combine the crème de noyaux, crème de cacao and cream in a shaker with ice.
    - Shake for 12 seconds and no more, as this much cream can whip too thick to pour.
    - Strain into a frosty coupe and garnish with the cherry, the brighter the better.
  servingTip: Have it after prime rib, as in a Wisconsin supper club, where it is often made with ice cream.
  info: Bryant's Cocktail Lounge in Milwaukee takes credit for this one. Both the color and the marzipan flavor come from crème de noyaux, a liqueur of stone fruit kernels; amaretto with a little grenadine is a fair stand-in.
  illustrationSpec:
    colors: ['#FDD9DE', '#F7A9BA']
    texture: creamy
    garnishes: [cherry]

- id: bushwacker
  name: Bushwacker
  aliases: [Bushwhacker]
  sourceId: traditional
  tags: [Frozen, Creamy, Tropical, Dessert, Chocolate]
  glass: Tumbler
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: dark rum, amount: 30, unit: ml }
    - { name: coffee liqueur, amount: 30, unit: ml }
    - { name: cream of coconut, amount: 37.5, unit: ml }
    - { name: crème de cacao, amount: 22.5, unit: ml, note: Dark }
    - { name: milk, amount: 60, unit: ml, note: 'Whole, cold' }
    - { name: ice, amount: 190, unit: g }
    - { name: nutmeg, unit: to_taste, note: 'Freshly grated, to garnish', isOptional: true }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Whir the milk and cream of coconut in a blender for 5 seconds, so that the coconut fat does not clump when it gets cold.
    - Add the rum, coffee liqueur, crème de cacao and ice, and blend on high for 30 seconds, until no grit is left.
    - Pour into a tall tumbler, grate plenty of nutmeg over it and top with the cherry.
  servingTip: Beach bars hand it over in a plastic cup with a fat straw, often after a basket of fried shrimp.
  info: Born on St. Thomas in the 1970s and adopted by Pensacola, it is something like a Piña Colada with mocha in place of pineapple. It hides its alcohol completely, so pace yourself.
  illustrationSpec:
    colors: ['#D9BB98', '#B08760']
    texture: frozen
    dusting: nutmeg
    garnishes: [cherry]
    effects: [straw]

- id: brandy-milk-punch
  name: Brandy Milk Punch
  sourceId: traditional
  tags: [Classic, Creamy, Brunch, Holiday]
  glass: Rocks
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: brandy, amount: 60, unit: ml }
    - { name: milk, amount: 105, unit: ml, note: 'Whole, cold' }
    - { name: simple syrup, amount: 22.5, unit: ml }
    - { name: vanilla extract, amount: 0.5, unit: tsp }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: Freshly grated }
  steps:
    - Put the brandy, milk, syrup and vanilla in a large shaker with ice.
    - Shake for 20 seconds, until the milk is full of fine bubbles.
    - Strain over a few fresh cubes in a rocks glass and spoon out any froth left behind.
    - Grate nutmeg over the froth just before serving.
  servingTip: New Orleans drinks it before noon, at Christmas and Mardi Gras, with beignets or pain perdu.
  info: It has the vanilla and nutmeg comfort of eggnog without the eggs or the weight. Bourbon is an equally traditional base, and replacing some milk with half-and-half gives the richer restaurant version.
  illustrationSpec:
    colors: ['#FBF2DE', '#EFDBB6']
    texture: creamy
    ice: cubed
    topping: foam
    dusting: nutmeg

- id: sherry-flip
  name: Sherry Flip
  sourceId: traditional
  tags: [Classic, Nutty, Creamy, Low alcohol, After dinner]
  glass: Coupe
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: oloroso sherry, amount: 60, unit: ml }
    - { name: egg, amount: 50, unit: g, note: Very fresh or pasteurized }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: nutmeg, unit: to_taste, note: 'Freshly grated, to garnish', isOptional: true }
  steps:
    - Crack the egg into an empty shaker, where any shell is easy to spot, then add the sherry and syrup.
    - Close it and shake for 15 seconds, until yolk and white have become one.
    - Add ice and shake for 20 seconds more.
    - Fine-strain into a coupe to catch any threads of egg, and finish with nutmeg.
  servingTip: It is gentle enough for a cold afternoon, with a slice of fruitcake.
  info: This 19th-century favorite tastes like a light walnut custard. With a sweet cream sherry, leave out most of the syrup. The egg stays raw, so anyone who needs to avoid that should use a pasteurized one.
  illustrationSpec:
    colors: ['#F3DDB0', '#DFB97C']
    texture: creamy
    topping: foam
    toppingColor: '#FCF1D8'
    dusting: nutmeg

- id: algarrobina
  name: Algarrobina
  aliases: [Cóctel de Algarrobina]
  sourceId: traditional
  tags: [Regional, Creamy, After dinner, Holiday]
  glass: Small glass
  servings: 2
  prepMinutes: 5
  ingredients:
    - { name: pisco, amount: 90, unit: ml }
    - { name: carob syrup, amount: 30, unit: ml, note: Peruvian algarrobina if possible }
    - { name: evaporated milk, amount: 105, unit: ml, note: Cold }
    - { name: egg yolk, amount: 18, unit: g, note: For richness, isOptional: true }
    - { name: simple syrup, amount: 15, unit: ml }
    - { name: ice, amount: 100, unit: g }
    - { name: ground cinnamon, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Put the evaporated milk, egg yolk and simple syrup in a blender. Add the carob syrup, then rinse its sticky measure in with the pisco.
    - Add the ice and blend for 30 seconds, until it has all but melted and the drink is frothy rather than slushy.
    - Strain into small glasses and dust with the cinnamon.
  servingTip: Peruvian families pour it at birthdays and at Christmas, when there is panettone to go with it.
  info: Algarrobina is a dark syrup boiled from the pods of the algarrobo tree of northern Peru, and it tastes of molasses, malt and cocoa. Middle Eastern carob molasses is close. The yolk is not cooked, so use a pasteurized egg or leave it out.
  illustrationSpec:
    colors: ['#DDB98C', '#B98650']
    texture: creamy
    topping: foam
    toppingColor: '#F2DFC0'
    dusting: cinnamon

- id: dom-pedro
  name: Dom Pedro
  aliases: [Don Pedro]
  sourceId: traditional
  tags: [Dessert, Regional, Creamy, Frozen, After dinner]
  glass: Wine glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: whiskey, amount: 45, unit: ml }
    - { name: vanilla ice cream, amount: 165, unit: g, note: Firm }
    - { name: heavy cream, amount: 45, unit: ml }
    - { name: dark chocolate, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Scoop the ice cream into a blender straight from the freezer, since the whiskey will soften it quickly.
    - Pour in the whiskey and cream and pulse for about 10 seconds, until it is just thin enough for a straw.
    - Pour into a wine glass and cover the top with grated chocolate.
  servingTip: A wine glass and a short straw are the custom, at the end of a steak dinner or a braai.
  info: This grown-up milkshake is a fixture of South African dessert menus. Whiskey cuts the sweetness best, but diners are just as likely to ask for it with Amarula or coffee liqueur.
  illustrationSpec:
    colors: ['#FCF3DA', '#F1DDB0']
    texture: creamy
    dusting: chocolate
    effects: [straw]

- id: toasted-almond
  name: Toasted Almond
  sourceId: traditional
  tags: [Nutty, Creamy, After dinner, Sweet]
  glass: Rocks
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: amaretto, amount: 45, unit: ml }
    - { name: coffee liqueur, amount: 22.5, unit: ml }
    - { name: half-and-half, amount: 60, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Shake the amaretto, coffee liqueur and half-and-half with ice for 15 seconds, until frothy and the color of a latte.
    - Strain into a rocks glass packed with fresh ice, which thins the sweetness as it melts.
    - Tap a little cocoa through a tea strainer over the top.
  servingTip: Serve it after a red-sauce Italian dinner, with crunchy amaretti to dip.
  info: The roast of the coffee liqueur makes amaretto taste like toasted nuts rather than marzipan. It is milder than a White Russian, and a shot of vodka turns it into a Roasted Toasted Almond.
  illustrationSpec:
    colors: ['#EBD3AE', '#CFA470']
    texture: creamy
    ice: cubed
    dusting: cocoa

- id: snowball
  name: Snowball
  sourceId: traditional
  tags: [Holiday, Creamy, Low alcohol, Highball, Sweet]
  glass: Highball
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: advocaat, amount: 60, unit: ml }
    - { name: lemon-lime soda, amount: 105, unit: ml, note: Chilled }
    - { name: lime juice, amount: 15, unit: ml }
    - { name: ice, unit: to_taste }
    - { name: maraschino cherry, amount: 1, unit: piece, note: To garnish, isOptional: true }
  steps:
    - Upend the closed bottle of advocaat a few times to loosen it, then measure it into a highball glass.
    - Thin it with a splash of the soda, stir in the lime juice and add the ice.
    - Pour in the remaining soda slowly, stirring as you go, until a snowy head rises to the rim.
    - Balance the cherry on top on a pick.
  servingTip: Get it out on Christmas Eve with warm mince pies.
  info: Britain's favorite retro Christmas drink turns Dutch egg liqueur into something like fizzy custard. Lime keeps it from cloying. Advocaat does not keep like other liqueurs, so do not count on last year's open bottle.
  illustrationSpec:
    colors: ['#FEF4BE', '#FAE07A']
    texture: creamy
    ice: cubed
    topping: foam
    toppingColor: '#FFFDF2'
    garnishes: [cherry]
    effects: [bubbles]
