- id: espresso
  name: Espresso
  aliases: [Short Black]
  sourceId: traditional
  tags: [Espresso, Classic, Hot, After dinner]
  glass: Espresso cup
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ground coffee, amount: 9, unit: g, note: Fine grind }
    - { name: water, amount: 30, unit: ml, note: 'As measured in the cup, crema included' }
    - { name: sugar, amount: 0.5, unit: tsp, isOptional: true }
  steps:
    - With the machine fully heated, run a little water through it into your cup, then empty the cup and dry the single basket.
    - Spread the ground coffee evenly in the basket and tamp straight down until it stops giving way.
    - Lock in the handle and brew right away for 25 to 30 seconds. The stream should fall like warm honey; stop when it turns pale and thin.
    - Stir once to fold in the crema, adding the sugar if you take it.
  servingTip: Take a sip of water first, then finish the cup within a minute or two, before the crema fades.
  info: Pressure is what gives espresso its syrupy body and hazel foam. Let taste guide the grinder, going finer if the shot is fast and sour and coarser if it is slow and bitter.
  illustrationSpec:
    colors: ['#5A2F17', '#2B150A']
    texture: cloudy
    topping: crema
    effects: [steam]

- id: doppio
  name: Doppio
  aliases: [Double Espresso]
  sourceId: traditional
  tags: [Espresso, Classic, Hot]
  glass: Espresso cup
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ground coffee, amount: 18, unit: g, note: Fine grind }
    - { name: water, amount: 60, unit: ml, note: 'As measured in the cup, crema included' }
  steps:
    - Weigh the ground coffee into a dry double basket and break up any clumps with a toothpick.
    - Tamp it level, since water rushes through the low side of a tilted bed, and wipe the rim clean.
    - Set a warm cup on a scale beneath both spouts and start the shot.
    - Stop when the liquid weighs a little over twice as much as the dry coffee, ideally after 27 to 32 seconds.
  servingTip: An almond biscotto is just narrow enough to dip into the cup.
  info: Doppio is Italian for double, meaning twice the coffee and not merely twice the water. Most specialty cafés pull this as their standard shot, and its deeper bed is easier to get right than a single.
  illustrationSpec:
    colors: ['#512A14', '#241107']
    texture: cloudy
    topping: crema
    toppingColor: '#C68642'
    effects: [steam]

- id: ristretto
  name: Ristretto
  aliases: [Caffè Corto]
  sourceId: traditional
  tags: [Espresso, Hot, After dinner]
  glass: Espresso cup
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ground coffee, amount: 18, unit: g, note: Very fine grind }
    - { name: water, amount: 30, unit: ml, note: 'As measured in the cup, crema included' }
  steps:
    - Fill a double basket with coffee ground one notch finer than you use for espresso, and tamp it firmly.
    - Start the water and watch for the first dark drops, which should be slow to gather into a thread.
    - Cut the shot at 20 to 25 seconds, while it still runs chestnut brown and the cup holds about half a normal double.
  servingTip: Warm the cup well and drink it on the spot, because so little liquid cools in moments.
  info: The name means restricted. Stopping early keeps the dense, aromatic first part of the shot and leaves much of the bitterness behind, which suits medium and dark roasts but can make a light one sour.
  illustrationSpec:
    colors: ['#45210F', '#1E0D05']
    texture: cloudy
    topping: crema
    toppingColor: '#A9652C'
    effects: [steam]

- id: lungo
  name: Lungo
  aliases: [Café Allongé]
  sourceId: traditional
  tags: [Espresso, Hot, Bitter]
  glass: Espresso cup
  servings: 1
  prepMinutes: 3
  ingredients:
    - { name: ground coffee, amount: 16, unit: g, note: A little coarser than for espresso }
    - { name: water, amount: 90, unit: ml, note: 'As measured in the cup, crema included' }
  steps:
    - Level the ground coffee in a double basket and tamp as usual; the coarser grind will let the shot flow freely.
    - Let all the water run through the coffee into a large demitasse, which should take 35 to 45 seconds.
    - Stir before tasting, as the strong first half and the light second half settle in layers.
  servingTip: Put a speculoos cookie on the saucer; its caramel softens the bitter finish.
  info: Unlike an Americano, which is diluted afterward, a lungo sends all of its water through the grounds. It is thinner than espresso and more fully extracted, so light roasts open up and dark ones turn smoky.
  illustrationSpec:
    colors: ['#6B3C1E', '#351B0D']
    texture: cloudy
    topping: crema
    toppingColor: '#DDB078'
    effects: [steam]

- id: caffe-americano
  name: Caffè Americano
  aliases: [Americano Coffee]
  sourceId: traditional
  tags: [Espresso, Classic, Hot, Breakfast]
  glass: Mug
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: hot water, amount: 180, unit: ml }
  steps:
    - Boil a kettle and leave it open while you work, so that it drops to about 80°C (175°F).
    - Pull the espresso straight into a mug.
    - Pour in most of the hot water and taste, then add the rest if you want it milder.
  servingTip: Make this when you want a long cup with breakfast and only have an espresso machine; leave room if you take milk.
  info: An Americano has about the strength of drip coffee but keeps the roasty depth of espresso. Use the kettle if you can, because water from the machine's steam boiler is often scalding and stale.
  illustrationSpec:
    colors: ['#5E351B', '#2E180C']
    texture: clear
    effects: [steam]

- id: long-black
  name: Long Black
  sourceId: traditional
  tags: [Espresso, Hot, Brunch]
  glass: Coffee cup
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: hot water, amount: 100, unit: ml }
  steps:
    - Put the hot water in the cup first, at about 75°C (165°F).
    - Hold the cup close under the spouts and pull the espresso directly onto the water.
    - Serve without stirring, with the crema lying unbroken across the top.
  servingTip: It has the strength to stand up to a savory brunch of eggs or avocado toast.
  info: This is the usual black coffee of Australia and New Zealand. Less water and a reversed order of pouring make it shorter, stronger and more aromatic than an Americano.
  illustrationSpec:
    colors: ['#542D16', '#28140A']
    texture: clear
    topping: crema
    effects: [steam]

- id: cappuccino
  name: Cappuccino
  aliases: [Cappuccio]
  sourceId: traditional
  tags: [Classic, Espresso, Hot, Breakfast]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: whole milk, amount: 100, unit: ml, note: Cold }
    - { name: cocoa powder, unit: to_taste, note: For dusting, isOptional: true }
  steps:
    - Pull the espresso into a warmed cup; it should run for 25 to 30 seconds.
    - Steam the milk with the tip of the wand just under the surface, where it hisses softly, until the milk has risen by about half.
    - Sink the tip a little and let the milk spin until it reaches 60°C (140°F), when the pitcher is just too hot to hold.
    - Tap the pitcher to burst the large bubbles and swirl until the foam shines.
    - Pour into the center of the espresso, leaving a brown ring around the white cap, and dust with cocoa if you like.
  servingTip: In Italy this is a morning drink, taken standing at the bar with a cornetto.
  info: A cappuccino has less milk and deeper foam than a latte, so the coffee comes through more clearly. Without a steam wand, heat the milk and pump it in a French press for 20 seconds.
  illustrationSpec:
    colors: ['#C99A6B', '#A9723F']
    texture: creamy
    glaze: teal
    topping: foam
    dusting: cocoa
    effects: [steam]

- id: caffe-latte
  name: Caffè Latte
  aliases: [Latte]
  sourceId: traditional
  tags: [Latte, Classic, Espresso, Hot]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: milk, amount: 210, unit: ml, note: Cold }
  steps:
    - Brew the espresso into a large, wide cup.
    - Steam the milk, letting in air for only the first 5 seconds, then keep it whirling until it reaches 62°C (145°F) and looks like wet paint.
    - Tilt the cup and pour a thin stream from a hand's height, so that the milk dives under the crema.
    - When the cup is half full, bring the spout down close and pour faster until a white circle spreads. Lift and draw through it to make a heart.
  servingTip: Big and mild, it will last through a muffin and the morning news.
  info: Gently heated milk tastes sweet enough that a latte needs no sugar, but above 70°C (160°F) it starts to taste cooked. In Italy, ask for it by the full name, since latte alone is a glass of milk.
  illustrationSpec:
    colors: ['#D6AE82', '#C08F5E']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: flat-white
  name: Flat White
  sourceId: traditional
  tags: [Espresso, Modern classic, Hot, Creamy]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 45, unit: ml, note: Pulled short }
    - { name: whole milk, amount: 120, unit: ml, note: Cold }
  steps:
    - Pull the espresso from a double basket into a small cup, stopping it a little early.
    - Give the milk two or three chirps of air, then bury the steam tip and spin it to 58°C (135°F), with no bubble large enough to see.
    - Keep the pitcher swirling so that foam and milk cannot separate.
    - Pour low and steadily to the brim, finishing with a white dot on a surface that lies flat.
  servingTip: It is poured at drinking temperature, so start at once, perhaps with a slice of toasted banana bread.
  info: Australia and New Zealand both claim the flat white. It puts the coffee of a latte into a much smaller cup, under the thinnest layer of foam, and tastes velvety and strong.
  illustrationSpec:
    colors: ['#BF8A55', '#A06A38']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: cortado
  name: Cortado
  aliases: [Gibraltar]
  sourceId: traditional
  tags: [Espresso, Classic, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: milk, amount: 60, unit: ml }
  steps:
    - Run the espresso into a short, heavy glass.
    - Warm the milk to 55°C (130°F) in your smallest pitcher, adding almost no air. So little milk heats fast, so keep a hand on the metal.
    - Pour it through the center of the coffee, leaving just a skim of foam.
  servingTip: Have it mid-afternoon, as in Spain; the glass should be cool enough to hold without a handle.
  info: Cortado is Spanish for cut, and the milk is there only to take the edge off the coffee. San Francisco cafés nicknamed it the Gibraltar, after the faceted glass they served it in.
  illustrationSpec:
    colors: ['#C0905E', '#96602F']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: espresso-macchiato
  name: Espresso Macchiato
  aliases: [Macchiato, Caffè Macchiato]
  sourceId: traditional
  tags: [Espresso, Classic, Hot]
  glass: Espresso cup
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 30, unit: ml }
    - { name: milk, amount: 60, unit: ml, note: For frothing; only the foam is used }
  steps:
    - Froth the milk to a dense foam at about 60°C (140°F) and let it stand while you make the coffee.
    - Pull the espresso into a warm demitasse.
    - Spoon a dollop of foam onto the middle of the crema, letting only a dribble of liquid milk follow it.
  servingTip: This is what to drink after lunch when you want a little milk and a cappuccino would be too much.
  info: Macchiato means stained or spotted, and a spot is all the milk it gets. Expect an espresso with a softer first sip, nothing like the tall caramel drink that borrowed the name.
  illustrationSpec:
    colors: ['#8F5A2E', '#4A2611']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: latte-macchiato
  name: Latte Macchiato
  sourceId: traditional
  tags: [Latte, Espresso, Hot, Creamy]
  glass: Highball
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: milk, amount: 210, unit: ml }
    - { name: espresso, amount: 30, unit: ml }
  steps:
    - Steam the milk to 60°C (140°F) with plenty of foam and pour it all into a tall heatproof glass.
    - Leave it for 1 minute, until a clear line forms between the milk and the foam.
    - Meanwhile, pull the espresso into a small pitcher.
    - Trickle it through the center of the foam. It will come to rest on the milk as a brown band.
  servingTip: Bring it to the table unstirred, with a long spoon for eating the foam first.
  info: Here it is the milk that is stained by the coffee, which makes this the mildest drink on the bar. The stripes hold because hot espresso is less dense than the cooler milk, so do not let the shot wait.
  illustrationSpec:
    colors: ['#9A6436', '#D2A97C', '#F6EBDA']
    isLayered: true
    texture: creamy
    topping: foam
    effects: [steam]

- id: piccolo-latte
  name: Piccolo Latte
  aliases: [Piccolo]
  sourceId: traditional
  tags: [Espresso, Latte, Hot]
  glass: Small glass
  servings: 1
  prepMinutes: 4
  ingredients:
    - { name: espresso, amount: 22.5, unit: ml, note: Pulled as a ristretto }
    - { name: milk, amount: 70, unit: ml }
  steps:
    - Catch the espresso in the smallest heatproof glass you own, cutting the shot before it lightens.
    - Steam the milk until silky and 60°C (140°F). Tilt the pitcher to give the wand enough depth.
    - Pour with the spout almost touching the coffee, ending with a little finger's width of foam.
  servingTip: Choose it as the day's second coffee, when a whole cup of milk would spoil your lunch.
  info: A fixture of Sydney cafés, the piccolo is a latte in miniature. It is smaller than a cortado but milkier in proportion, and the short shot makes it taste sweet and nutty.
  illustrationSpec:
    colors: ['#CFA273', '#B07C48']
    texture: creamy
    topping: latte-art
    effects: [steam]

- id: caffe-mocha
  name: Caffè Mocha
  aliases: [Mocha, Mochaccino]
  sourceId: traditional
  tags: [Chocolate, Latte, Espresso, Hot, Classic]
  glass: Glass mug
  servings: 1
  prepMinutes: 6
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: cocoa powder, amount: 1, unit: tbsp }
    - { name: milk, amount: 200, unit: ml }
    - { name: sugar, amount: 1, unit: tbsp }
    - { name: whipped cream, amount: 25, unit: g, note: To top, isOptional: true }
    - { name: dark chocolate, unit: to_taste, note: 'Grated, to garnish', isOptional: true }
  steps:
    - Mix the cocoa and sugar in a mug, crushing any lumps with the back of the spoon.
    - Add the hot espresso a little at a time, stirring until you have a glossy sauce.
    - Steam the milk to 65°C (150°F), loosen the sauce with a splash of it, then pour in the rest.
    - Crown with the whipped cream and a shower of grated chocolate.
  servingTip: Keep the pastry plain; a butter croissant is all it needs.
  info: Hot espresso draws more flavor from cocoa than warm milk can, which is why they meet first. The name comes from Mocha, the Yemeni port that once shipped much of the world's coffee.
  illustrationSpec:
    colors: ['#94603F', '#5E3520']
    texture: creamy
    topping: whipped-cream
    dusting: chocolate
    effects: [steam]

- id: caffe-breve
  name: Caffè Breve
  aliases: [Breve Latte]
  sourceId: traditional
  tags: [Espresso, Creamy, Hot, Latte]
  glass: Coffee cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 60, unit: ml }
    - { name: half-and-half, amount: 120, unit: ml, note: Very cold }
  steps:
    - Pour the half-and-half into a chilled pitcher. It foams more slowly than milk, and the cold buys you time.
    - Steam with the tip at the surface for about 10 seconds, then lower it and heat to 60°C (140°F).
    - Pull the espresso into a cup, knock the pitcher on the counter and pour, finishing with the thick foam.
  servingTip: Taste before you sweeten it, and keep the cup small, since it is rich enough to stand in for dessert.
  info: Despite the Italian name, the breve is American. The extra butterfat mutes acidity and gives a texture close to melted ice cream, so use a dark roast that can push through.
  illustrationSpec:
    colors: ['#DDBB92', '#C39564']
    texture: creamy
    topping: foam
    toppingColor: '#FBF0DA'
    effects: [steam]

- id: espresso-con-panna
  name: Espresso con Panna
  sourceId: traditional
  tags: [Espresso, Creamy, Hot, After dinner]
  glass: Espresso cup
  servings: 1
  prepMinutes: 5
  ingredients:
    - { name: espresso, amount: 45, unit: ml }
    - { name: heavy cream, amount: 30, unit: ml, note: Cold }
    - { name: powdered sugar, amount: 0.5, unit: tsp, isOptional: true }
  steps:
    - Whisk the cream with the powdered sugar in a small cold bowl for about 1 minute, until it holds a drooping peak.
    - Only then pull the espresso, into a demitasse with room to spare.
    - Slide the cream off a spoon so that it sits on the crema in one soft mound.
  servingTip: Eat a little cream from the spoon, sip the hot coffee from under the rest, and stir together what remains.
  info: Panna is Italian for cream. The pleasure lies in cold against hot, and cream from a can melts too quickly to give it.
  illustrationSpec:
    colors: ['#63361A', '#2F170A']
    texture: cloudy
    topping: whipped-cream
    effects: [steam]

- id: red-eye
  name: Red Eye
  aliases: [Shot in the Dark]
  sourceId: traditional
  tags: [Espresso, Brewed, Hot, Bitter]
  glass: Mug
  servings: 1
  prepMinutes: 7
  ingredients:
    - { name: coffee, amount: 240, unit: ml, note: Freshly brewed }
    - { name: espresso, amount: 30, unit: ml }
    - { name: half-and-half, amount: 15, unit: ml, isOptional: true }
  steps:
    - Fill a mug with the hot coffee, stopping two fingers below the rim. A medium roast keeps the result from tasting burnt.
    - Pull the espresso and tip it in, crema and all.
    - Stir and taste, rounding it off with the half-and-half if it is too stern.
  servingTip: Save it for an early start, and eat something with it.
  info: Named for the overnight flight, this is drip coffee with the weight of espresso behind it; with a double shot it becomes a black eye. One mug can hold close to 200 mg of caffeine.
  illustrationSpec:
    colors: ['#4C2614', '#221007']
    texture: clear
    topping: crema
    effects: [steam]

- id: affogato
  name: Affogato
  aliases: [Affogato al Caffè]
  sourceId: traditional
  tags: [Dessert, Espresso, Classic, Iced, After dinner]
  glass: Rocks
  servings: 1
  prepMinutes: 13
  ingredients:
    - { name: vanilla ice cream, amount: 100, unit: g, note: Or gelato }
    - { name: espresso, amount: 45, unit: ml }
    - {
        name: hazelnuts,
        amount: 1,
        unit: tsp,
        note: 'Toasted and chopped, to garnish',
        isOptional: true,
      }
  steps:
    - Scoop the ice cream into a sturdy tempered glass, packing it tight, and freeze for 10 minutes.
    - Pull the espresso into a little pitcher.
    - Scatter the hazelnuts over the ice cream and pour the hot coffee on top, so that the edges melt into a moat.
  servingTip: Let guests do their own pouring at the table, with spoons already in hand.
  info: Affogato means drowned. It begins as a dessert and ends as a drink, provided the ice cream is frozen hard; a soft scoop gives you lukewarm soup.
  illustrationSpec:
    colors: ['#C79A66', '#5A3016']
    texture: creamy
    topping: ice-cream
    toppingColor: '#FBF1D6'
    dusting: nuts
